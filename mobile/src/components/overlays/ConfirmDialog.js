import { Text } from '../base/Text.js';
import { Button } from '../buttons/Button.js';
import { ButtonRow } from '../buttons/ButtonRow.js';
import { Sheet } from './Sheet.js';

/** A null `cancelTitle` leaves one button, for a notice. */
export function ConfirmDialog({
  title,
  message,
  confirmTitle = 'OK',
  cancelTitle = 'Not now',
  isDestructive,
  onResolve,
}) {
  const cancel = () => onResolve(false);
  const buttons = (
    <ButtonRow>
      {cancelTitle && <Button kind="secondary" title={cancelTitle} onPress={cancel} />}
      <Button kind={isDestructive ? 'danger' : 'primary'} title={confirmTitle} onPress={() => onResolve(true)} />
    </ButtonRow>
  );
  return (
    <Sheet title={title} onClose={cancel} footer={buttons}>
      {message ? <Text tone="secondary">{message}</Text> : null}
    </Sheet>
  );
}
