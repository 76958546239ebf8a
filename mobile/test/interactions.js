import { fireEvent, screen } from '@testing-library/react-native';
import { settleRenders } from './renderApp.js';

/** Presses the button named `name`, and lets what it starts finish. */
export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settleRenders();
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleRenders();
}
