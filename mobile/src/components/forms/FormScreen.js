import { useFormState } from 'react-hook-form';
import { useLeaveGuard } from '../../hooks/index.js';
import { Button } from '../buttons/Button.js';
import { ButtonRow } from '../buttons/ButtonRow.js';
import { Screen } from '../layout/Screen.js';
import { Form, FormError } from './Form.js';

/**
 * A Screen for a `form` from useAppForm. Its footer holds the submit button, and leaving with edits asks first.
 *
 * @param {ReactNode} [props.summary] Shown in the footer above the buttons.
 * @param {object} [props.secondaryAction] Button props. Its `onPress` may leave the screen without the question.
 */
export function FormScreen({
  form,
  submitTitle = 'Save',
  isSubmitDisabled = false,
  summary,
  secondaryAction,
  children,
  ...screenProps
}) {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const runUnguarded = useLeaveGuard(isDirty);
  const submit = () => !isSubmitDisabled && runUnguarded(form.submit);

  const footer = (
    <>
      <FormError />
      {summary}
      <ButtonRow>
        {secondaryAction && (
          <Button kind="secondary" {...secondaryAction} onPress={() => runUnguarded(secondaryAction.onPress)} />
        )}
        <Button title={submitTitle} isBusy={isSubmitting} disabled={isSubmitDisabled} onPress={submit} />
      </ButtonRow>
    </>
  );

  return (
    <Form form={{ ...form, submit }}>
      <Screen footer={footer} {...screenProps}>
        {children}
      </Screen>
    </Form>
  );
}
