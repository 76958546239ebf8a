import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { fillField, pressButton } from '../../../test/interactions.js';
import { AppProviders } from '../../AppProviders.js';
import { Button } from '../buttons/Button.js';
import { InputScope } from './InputScope.js';
import { Stepper } from './Stepper.js';

function QuantityEditor({ label = 'Water', onSave }) {
  const [quantities, setQuantities] = useState({ Water: 1.1, Juice: 5 });
  return (
    <InputScope>
      <Stepper
        label={label}
        max={20}
        value={quantities[label]}
        onChange={(qty) => setQuantities({ ...quantities, [label]: qty })}
      />
      <Button title="Save" onPress={() => onSave(quantities)} />
    </InputScope>
  );
}

function renderEditor() {
  const onSave = jest.fn();
  render(<QuantityEditor onSave={onSave} />, { wrapper: AppProviders });
  return onSave;
}

test('steps in exact decimals', async () => {
  const onSave = renderEditor();

  await pressButton('Decrease Water');
  await pressButton('Save');

  expect(onSave).toHaveBeenCalledWith({ Water: 0.1, Juice: 5 });
});

test.each([
  ['2,5', 2.5],
  ['١٢', 12],
  ['۱۲', 12],
])('parses %s as %d', async (text, expected) => {
  const onSave = renderEditor();

  await fillField('Quantity of Water', text);
  await pressButton('Save');

  expect(onSave).toHaveBeenCalledWith({ Water: expected, Juice: 5 });
});

test.each([
  ['4,7,5', 'Water: “4,7,5” is not a number.'],
  ['21', 'Water: Enter at most 20.'],
  ['', 'Water: Check the quantity, then try again.'],
])('blocks saving while the text is "%s"', async (text, expectedMessage) => {
  const onSave = renderEditor();

  await fillField('Quantity of Water', text);
  await pressButton('Save');

  expect(onSave).not.toHaveBeenCalled();
  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('reports a typed 0 when the input loses focus', async () => {
  const onSave = renderEditor();

  await fillField('Quantity of Water', '0');
  fireEvent(screen.getByLabelText('Quantity of Water'), 'blur');
  await pressButton('Save');

  expect(onSave).toHaveBeenCalledWith({ Water: 0, Juice: 5 });
});

test('reports a typed 0 for its own item when the row is recycled', async () => {
  const onSave = renderEditor();

  await fillField('Quantity of Water', '0');
  screen.rerender(<QuantityEditor label="Juice" onSave={onSave} />);
  await pressButton('Save');

  expect(onSave).toHaveBeenCalledWith({ Water: 0, Juice: 5 });
});

test('says that invalid text was dropped when the row is recycled', async () => {
  const onSave = renderEditor();

  await fillField('Quantity of Water', '1O');
  screen.rerender(<QuantityEditor label="Juice" onSave={onSave} />);

  expect(screen.getByText('Water: “1O” was not used. It stays at 1.1.')).toBeVisible();
  expect(screen.getByLabelText('Quantity of Juice')).toHaveDisplayValue('5');
});
