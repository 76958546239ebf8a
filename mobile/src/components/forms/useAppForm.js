import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { get, useForm } from 'react-hook-form';
import { getErrorMessage } from '../feedback/getErrorMessage.js';

function findFirstMessage(errors) {
  if (typeof errors?.message === 'string') return errors.message;
  return Object.values(errors ?? {})
    .map(findFirstMessage)
    .find(Boolean);
}

/**
 * react-hook-form's `useForm` with a zod `schema`, plus `submit()`, which resolves to whether the form was saved.
 * `onSubmit(values)` receives the parsed values and returns false if it did not save. An error that it throws is
 * shown on the field named by `error.details.field`, or else by FormError.
 */
export function useAppForm({ schema, onSubmit, ...formOptions }) {
  const form = useForm({ resolver: zodResolver(schema), ...formOptions });
  const [visibleFields] = useState(() => new Set());
  const submissionRef = useRef(null);

  function showSubmitError(error) {
    const field = error?.details?.field;
    form.setError(
      visibleFields.has(field) ? field : 'root',
      { message: getErrorMessage(error) },
      { shouldFocus: true },
    );
  }

  async function validateAndSave() {
    let isSaved = false;
    let validationErrors;
    try {
      await form.handleSubmit(
        async (values) => {
          isSaved = (await onSubmit(values)) !== false;
        },
        (errors) => {
          validationErrors = errors;
        },
      )();
    } catch (error) {
      showSubmitError(error);
    }
    const hasHiddenErrorsOnly =
      validationErrors && ![...visibleFields].some((name) => get(validationErrors, name)?.message);
    if (hasHiddenErrorsOnly) showSubmitError(findFirstMessage(validationErrors));
    if (isSaved) form.reset(form.getValues(), { keepValues: true });
    return isSaved;
  }

  // Enter and the button can both fire while a save is running; they share its result.
  function submit() {
    submissionRef.current ??= validateAndSave().finally(() => {
      submissionRef.current = null;
    });
    return submissionRef.current;
  }

  return { ...form, visibleFields, submit };
}
