import { RuleError } from '@roadtill/core';
import { render, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions.js';
import { AppProviders } from '../../AppProviders.js';
import { Button } from './Button.js';

const renderButton = (onPress) => render(<Button title="Save" onPress={onPress} />, { wrapper: AppProviders });

test('ignores a second tap while onPress is running', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  renderButton(onPress);

  await pressButton('Save');
  await pressButton('Save');

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});

test('shows a rejection as a toast and becomes usable again', async () => {
  renderButton(() => Promise.reject(new RuleError('forbidden', 'Only a Manager can do this.')));

  await pressButton('Save');

  expect(screen.getByText('Only a Manager can do this.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).not.toBeBusy();
});

test('does not show the text of a programming error', async () => {
  renderButton(() => Promise.reject(new TypeError('order.lines is undefined')));

  await pressButton('Save');

  expect(screen.getByText('Something went wrong. Try again.')).toBeVisible();
});
