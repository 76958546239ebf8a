import { PASSWORD_MIN_LENGTH } from '@roadtill/core';
import { FormTextField } from '../../components/index.js';

export function EmailField(fieldProps) {
  return (
    <FormTextField
      name="email"
      label="E-mail"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function NewPasswordField(fieldProps) {
  return (
    <FormTextField
      name="password"
      label="New password"
      hint={`At least ${PASSWORD_MIN_LENGTH} characters`}
      isPassword
      autoComplete="new-password"
      {...fieldProps}
    />
  );
}

/** Returns the props that make Enter move to the field `name` instead of submitting `form`. */
export function getNextFieldProps(form, name) {
  return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(name) };
}
