import { Button, CustomerPicker } from '../../components/index.js';
import { useDialogs } from '../../hooks/index.js';
import { useVisitActions } from './visit/useVisitActions.js';

function CustomerDialog({ onResolve }) {
  return <CustomerPicker title="Check in at" onSelect={onResolve} onClose={() => onResolve(null)} />;
}

export function UnplannedVisitButton() {
  const { showDialog } = useDialogs();
  const { checkInAndOpen } = useVisitActions();

  async function chooseAndCheckIn() {
    const customer = await showDialog(CustomerDialog);
    if (customer) await checkInAndOpen(customer);
  }

  return <Button kind="secondary" size="small" icon="add" title="Unplanned visit" onPress={chooseAndCheckIn} />;
}
