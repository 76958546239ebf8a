import { useNavigation } from '@react-navigation/native';
import { Button, ButtonRow } from '../../components/index.js';
import { useDialogs, useToast } from '../../hooks/index.js';
import { useClient } from '../../store/index.js';

export function ReviewActions({ item: { id, kind } }) {
  const client = useClient();
  const navigation = useNavigation();
  const toast = useToast();
  const { askReason, confirm } = useDialogs();
  const isFailure = kind === 'failed';

  function leaveWithMessage(message) {
    toast.showSuccess(message);
    navigation.goBack();
  }

  async function postAnyway() {
    const message = 'It is posted as entered, under the rep’s name and date, and changes the balance and stock.';
    if (!(await confirm({ title: 'Post this anyway?', message, confirmTitle: 'Post it' }))) return;
    await client.commit([{ type: 'review.post', payload: { id } }]);
    leaveWithMessage('Sent for posting');
  }

  async function dismissItem() {
    const givenReason = await askReason({
      title: isFailure ? 'Dismiss without posting' : 'Decline the pin',
      message: isFailure ? 'It never reaches the books, and is cleared from the rep’s phone.' : undefined,
      confirmTitle: isFailure ? 'Dismiss it' : 'Decline it',
      isDestructive: true,
      onSubmit: (reason) => client.commit([{ type: 'review.dismiss', payload: { id, reason } }]),
    });
    if (givenReason) leaveWithMessage(isFailure ? 'Dismissed' : 'Declined');
  }

  async function acceptItem() {
    await client.commit([{ type: 'review.accept', payload: { id } }]);
    leaveWithMessage(kind === 'pinRequest' ? 'Pin set' : 'Marked as reviewed');
  }

  if (!isFailure && kind !== 'pinRequest')
    return <Button icon="checkmark" title="Mark as reviewed" onPress={acceptItem} />;
  return (
    <ButtonRow>
      <Button kind="dangerOutline" title={isFailure ? 'Dismiss' : 'Decline'} onPress={dismissItem} />
      {isFailure ? (
        <Button title="Post anyway" onPress={postAnyway} />
      ) : (
        <Button title="Set the pin" onPress={acceptItem} />
      )}
    </ButtonRow>
  );
}
