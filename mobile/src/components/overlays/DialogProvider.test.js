import { render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { fillField, pressButton } from '../../../test/interactions.js';
import { AppProviders } from '../../AppProviders.js';
import { useDialogs } from '../../hooks/index.js';
import { Button, DialogProvider, Sheet } from '../index.js';

function AskButton({ ask, onResult }) {
  const dialogs = useDialogs();
  return <Button title="Ask" onPress={() => ask(dialogs).then(onResult)} />;
}

/** Opens the dialog that `ask(dialogs)` shows, and returns the mock that receives its result. */
async function openDialog(ask, { isInSheet = false } = {}) {
  const onResult = jest.fn();
  const button = <AskButton ask={ask} onResult={onResult} />;
  render(<DialogProvider>{isInSheet ? <Sheet title="Options">{button}</Sheet> : button}</DialogProvider>, {
    wrapper: AppProviders,
  });
  await screen.findByText('Ask');
  await pressButton('Ask');
  await screen.findByText('Continue?');
  return onResult;
}

const askToConfirm = ({ confirm }) => confirm({ title: 'Continue?' });

test.each([
  ['OK', true],
  ['Not now', false],
  ['Close', false],
])('confirm resolves on "%s" to %p', async (buttonName, expected) => {
  const onResult = await openDialog(askToConfirm);

  await pressButton(buttonName);

  expect(onResult).toHaveBeenCalledWith(expected);
  expect(screen.queryByText('Continue?')).toBeNull();
});

test('a dialog over an open sheet is nested in that sheet’s Modal', async () => {
  await openDialog(askToConfirm, { isInSheet: true });

  const [sheetModal] = screen.UNSAFE_getAllByType(Modal);

  expect(within(sheetModal).getByText('Options')).toBeOnTheScreen();
  expect(within(sheetModal).getByText('Continue?')).toBeOnTheScreen();
});

test('askReason refuses a reason that is too short', async () => {
  const onResult = await openDialog(({ askReason }) => askReason({ title: 'Continue?' }));

  await fillField('Reason', ' no  ');
  await pressButton('Save');

  expect(screen.getByText('Reason needs at least 5 characters.')).toBeVisible();
  expect(onResult).not.toHaveBeenCalled();
});

test('askReason keeps the text when onSubmit fails', async () => {
  const onSubmit = jest.fn().mockRejectedValueOnce(new Error('That did not save.'));
  const onResult = await openDialog(({ askReason }) => askReason({ title: 'Continue?', onSubmit }));

  await fillField('Reason', 'Shop closed');
  await pressButton('Save');
  expect(screen.getByText('That did not save.')).toBeVisible();

  await pressButton('Save');
  expect(onResult).toHaveBeenCalledWith('Shop closed');
});
