import { useCallback, useMemo, useRef, useState } from 'react';
import { DialogsContext } from '../../hooks/index.js';
import { ConfirmDialog } from './ConfirmDialog.js';
import { ReasonDialog } from './ReasonDialog.js';
import { DialogHostContext } from './Sheet.js';

/**
 * Shows `requests[0]` inside the topmost open Sheet among `children`, or beside them when none is open, because iOS
 * cannot present two sibling Modals. Later requests stack inside that dialog in the same way.
 */
function DialogStack({ requests, children }) {
  const [hostIds, setHostIds] = useState([]);
  const registerHost = useCallback((hostId) => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, []);

  const [request, ...laterRequests] = requests;
  const dialog = request && (
    <DialogStack key={request.id} requests={laterRequests}>
      {request.element}
    </DialogStack>
  );
  const topHostId = hostIds.at(-1);

  return (
    <DialogHostContext value={{ registerHost, topHostId, dialog }}>
      {children}
      {topHostId === undefined && dialog}
    </DialogHostContext>
  );
}

export function DialogProvider({ children }) {
  const [requests, setRequests] = useState([]);
  const nextIdRef = useRef(0);

  const dialogs = useMemo(() => {
    const showDialog = (Dialog, props) =>
      new Promise((resolve) => {
        const id = nextIdRef.current++;
        function handleResolve(result) {
          setRequests((current) => current.filter((request) => request.id !== id));
          resolve(result);
        }
        setRequests((current) => [...current, { id, element: <Dialog {...props} onResolve={handleResolve} /> }]);
      });
    return {
      showDialog,
      confirm: (props) => showDialog(ConfirmDialog, props),
      askReason: (props) => showDialog(ReasonDialog, props),
    };
  }, []);

  return (
    <DialogsContext value={dialogs}>
      <DialogStack requests={requests}>{children}</DialogStack>
    </DialogsContext>
  );
}
