import { Banner, bindField, PickerField } from '../../components/index.js';
import { useOwnJournals } from './useOwnJournals.js';

/** Picks one of the user's own journals. `value` is its id. */
function JournalField({ value, ...fieldProps }) {
  const { journals } = useOwnJournals();
  if (journals.length === 0) {
    return (
      <Banner
        tone={fieldProps.error ? 'danger' : 'attention'}
        icon="wallet"
        title="You have no journal"
        message="A payment goes into a cash or bank journal. An Admin assigns one to you."
      />
    );
  }
  const isBank = journals.some(({ id, kind }) => id === value && kind === 'bank');
  return (
    <PickerField
      label="Paid into"
      placeholder="Choose a journal"
      icon={isBank ? 'business' : 'cash'}
      options={journals.map(({ id, name }) => ({ value: id, label: name }))}
      value={value}
      {...fieldProps}
    />
  );
}

export const FormJournalField = bindField(JournalField);
