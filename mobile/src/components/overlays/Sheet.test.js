import { render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { pressButton } from '../../../test/interactions.js';
import { AppProviders } from '../../AppProviders.js';
import { Button } from '../buttons/Button.js';
import { Sheet } from './Sheet.js';

test('shows a failed action inside the sheet', async () => {
  const footer = <Button title="Save" onPress={() => Promise.reject(new Error('Storage is full.'))} />;
  render(<Sheet title="Count" onClose={() => {}} footer={footer} />, { wrapper: AppProviders });

  await pressButton('Save');

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Storage is full.')).toBeOnTheScreen();
});
