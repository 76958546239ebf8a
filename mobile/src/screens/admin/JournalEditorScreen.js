import { journalFieldsSchema } from '@roadtill/core';
import { FormScreen, FormTextField, MissingRecordScreen, useAppForm } from '../../components/index.js';
import { useNewId, useToast } from '../../hooks/index.js';
import { useClient, useRecord } from '../../store/index.js';
import { FormChoiceField } from './FormChoiceField.js';
import { JOURNAL_KINDS, listOptions } from './labels.js';

export function JournalEditorScreen({ navigation, route }) {
  const journalId = route.params?.journalId;
  const client = useClient();
  const toast = useToast();
  const newId = useNewId();
  const journal = useRecord('journals', journalId);
  const { name = '', kind = 'cash' } = journal ?? {};
  const form = useAppForm({
    schema: journalFieldsSchema,
    defaultValues: { name, kind },
    async onSubmit(values) {
      await client.commit([{ type: 'journal.save', payload: { ...values, id: journalId ?? newId } }]);
      toast.showSuccess(`${values.name} saved`);
      navigation.goBack();
    },
  });
  if (journalId && !journal) return <MissingRecordScreen noun="journal" />;

  return (
    <FormScreen form={form} title={journal ? 'Edit journal' : 'New journal'} submitTitle="Save journal">
      <FormTextField name="name" label="Name" />
      <FormChoiceField
        name="kind"
        label="Type"
        hint="Cash is counted when a rep closes the day."
        options={listOptions(JOURNAL_KINDS)}
      />
    </FormScreen>
  );
}
