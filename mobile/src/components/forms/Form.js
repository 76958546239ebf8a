import { createContext, useContext, useEffect } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { Banner } from '../feedback/Banner.js';

const FormContext = createContext(null);

/** Gives the `form` from useAppForm to the bound fields inside it. It draws nothing. */
export function Form({ form, children }) {
  return <FormContext value={form}>{children}</FormContext>;
}

export function useParentForm() {
  return useContext(FormContext);
}

/** Binds a control to the field `name`. Returns `{ value, onChange, onBlur, ref, error }`. */
export function useFormField(name) {
  const { control, visibleFields } = useParentForm();
  const { field, fieldState } = useController({ name, control });
  useEffect(() => {
    visibleFields.add(name);
    return () => visibleFields.delete(name);
  }, [visibleFields, name]);
  const { value, onChange, onBlur, ref } = field;
  return { value, onChange, onBlur, ref, error: fieldState.error?.message };
}

/** Shows a failure that belongs to no visible field. */
export function FormError() {
  const { errors } = useFormState({ control: useParentForm().control });
  return errors.root ? <Banner tone="danger" message={errors.root.message} /> : null;
}
