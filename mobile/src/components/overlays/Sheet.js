import { createContext, useContext, useEffect, useId } from 'react';
import { SheetFrame } from './SheetFrame.js';

/** `{ registerHost(id), topHostId, dialog }`, from DialogProvider. */
export const DialogHostContext = createContext(null);

function OpenSheet(props) {
  const hostId = useId();
  const { registerHost, topHostId, dialog } = useContext(DialogHostContext) ?? {};
  useEffect(() => registerHost?.(hostId), [registerHost, hostId]);
  const isTopHost = topHostId === hostId;
  const isCovered = isTopHost ? Boolean(dialog) : topHostId !== undefined;
  return <SheetFrame {...props} isCovered={isCovered} nestedModal={isTopHost ? dialog : null} />;
}

/**
 * A bottom sheet, or a centred dialog in the wide layout. Android's Back, Escape and the backdrop call `onClose`.
 * Its children are mounted only while it is open. To stack two, render the second among the first's children.
 */
export function Sheet({ isOpen = true, ...props }) {
  return isOpen ? <OpenSheet {...props} /> : null;
}
