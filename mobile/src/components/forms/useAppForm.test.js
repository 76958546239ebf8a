import { createAmountSchema, createTextSchema, RuleError } from '@roadtill/core';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { fillField, pressButton } from '../../../test/interactions.js';
import { AppProviders } from '../../AppProviders.js';
import { Button, Form, FormError, FormNumberField, FormTextField, useAppForm } from '../index.js';

const schema = z.object({ code: createTextSchema('Code', { min: 1 }), limit: createAmountSchema('Limit').nullable() });

function SampleForm({ onSubmit, code = 'C-1', hasCodeField = true }) {
  const form = useAppForm({ schema, defaultValues: { code, limit: 500 }, onSubmit });
  return (
    <Form form={form}>
      {hasCodeField && <FormTextField name="code" label="Code" />}
      <FormNumberField name="limit" label="Limit" />
      <FormError />
      <Button title="Save" onPress={form.submit} />
    </Form>
  );
}

function renderForm({ onSubmit = jest.fn(), ...props } = {}) {
  render(<SampleForm onSubmit={onSubmit} {...props} />, { wrapper: AppProviders });
  return onSubmit;
}

test.each([
  ['47,50', 47.5],
  ['٤٠٫٥٠', 40.5],
  ['', null],
])('submits "%s" as %p', async (text, limit) => {
  const onSubmit = renderForm();

  await fillField('Limit', text);
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({ code: 'C-1', limit });
});

test('refuses a malformed number in an optional field', async () => {
  const onSubmit = renderForm();

  await fillField('Limit', '4,7,5');
  await pressButton('Save');

  expect(onSubmit).not.toHaveBeenCalled();
  expect(screen.getByText('“4,7,5” is not a number.')).toBeVisible();
});

test('submits once when Enter and the button both fire', async () => {
  const onSubmit = renderForm();

  fireEvent(screen.getByLabelText('Code'), 'submitEditing');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('shows a RuleError on its field until that field changes', async () => {
  renderForm({ onSubmit: () => Promise.reject(new RuleError('code_taken', 'That code is taken.', { field: 'code' })) });

  await pressButton('Save');
  expect(screen.getByText('That code is taken.')).toBeVisible();

  await fillField('Code', 'C-2');
  expect(screen.queryByText('That code is taken.')).toBeNull();
});

test('shows any other failure, and can be submitted again', async () => {
  const onSubmit = renderForm({ onSubmit: jest.fn().mockRejectedValueOnce(new Error('This device is out of space.')) });

  await pressButton('Save');
  expect(screen.getByText('This device is out of space.')).toBeVisible();

  await pressButton('Save');
  expect(onSubmit).toHaveBeenCalledTimes(2);
  expect(screen.queryByText('This device is out of space.')).toBeNull();
});

test('shows the error of a field that has no control', async () => {
  renderForm({ code: '', hasCodeField: false });

  await pressButton('Save');

  expect(screen.getByText('Code is required.')).toBeVisible();
});
