import { useMemo, useState } from 'react';

/** Holds the open state of a sheet. */
export function useDisclosure(isInitiallyOpen = false) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const actions = useMemo(() => ({ open: () => setIsOpen(true), close: () => setIsOpen(false) }), []);
  return { isOpen, ...actions };
}
