import { listedGroupFieldsSchema } from '@roadtill/core';
import { FormScreen, FormTextField, MissingRecordScreen, useAppForm } from '../../components/index.js';
import { useDialogs, useRecordEditor, useToast } from '../../hooks/index.js';
import { useClient } from '../../store/index.js';
import { GroupMemberList } from './GroupMemberList.js';
import { useListedGroups } from './useListedGroups.js';

export function ListedGroupEditorScreen({ navigation, route }) {
  const client = useClient();
  const toast = useToast();
  const { confirm } = useDialogs();
  const lastGroup = useListedGroups().at(-1);
  const { groupId, fixOperationId } = route.params ?? {};
  const editor = useRecordEditor({
    collection: 'listedGroups',
    type: 'listedGroup.save',
    recordId: groupId,
    fixOperationId,
    getBlankValues: () => ({ name: '', productIds: [], sortOrder: lastGroup ? lastGroup.sortOrder + 1 : 0 }),
  });

  const form = useAppForm({
    schema: listedGroupFieldsSchema,
    defaultValues: editor.defaultValues,
    async onSubmit(values) {
      await editor.save(values);
      toast.showSuccess('Group saved');
      navigation.goBack();
    },
  });
  if (editor.isMissing) return <MissingRecordScreen noun="group" />;

  async function deleteGroup() {
    const isConfirmed = await confirm({
      title: `Delete “${editor.defaultValues.name}”?`,
      message: 'Its products stay for sale.',
      confirmTitle: 'Delete group',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await client.commit([{ type: 'listedGroup.delete', payload: { id: editor.id } }]);
    toast.showSuccess('Group deleted');
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      scroll={false}
      width="form"
      title={editor.isNew ? 'New group' : 'Edit group'}
      submitTitle="Save group"
      secondaryAction={!editor.isNew && { kind: 'dangerOutline', title: 'Delete', onPress: deleteGroup }}
    >
      <GroupMemberList header={<FormTextField name="name" label="Name" autoComplete="off" />} />
    </FormScreen>
  );
}
