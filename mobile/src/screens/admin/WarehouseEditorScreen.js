import { warehouseFieldsSchema } from '@roadtill/core';
import { FormScreen, FormSelectField, FormTextField, MissingRecordScreen, useAppForm } from '../../components/index.js';
import { useNewId, useSortedRecords, useToast } from '../../hooks/index.js';
import { useClient, useRecord } from '../../store/index.js';
import { describeRole } from '../account/index.js';
import { FormChoiceField } from './FormChoiceField.js';
import { listOptions, WAREHOUSE_TYPES } from './labels.js';

function buildOperations(warehouse, newDriver) {
  const operations = [{ type: 'warehouse.save', payload: warehouse }];
  if (!newDriver || newDriver.warehouseIds.includes(warehouse.id)) return operations;
  const assignment = { id: newDriver.id, warehouseIds: [...newDriver.warehouseIds, warehouse.id] };
  return [...operations, { type: 'user.update', payload: assignment }];
}

export function WarehouseEditorScreen({ navigation, route }) {
  const warehouseId = route.params?.warehouseId;
  const client = useClient();
  const toast = useToast();
  const newId = useNewId();
  const warehouse = useRecord('warehouses', warehouseId);
  const users = useSortedRecords('users');
  const { name = '', type = 'van', ownerUserId = null } = warehouse ?? {};
  const form = useAppForm({
    schema: warehouseFieldsSchema,
    defaultValues: { name, type, ownerUserId },
    async onSubmit(values) {
      const driverId = values.type === 'van' ? values.ownerUserId : null;
      const newDriver = users.find(({ id }) => id === driverId && id !== ownerUserId);
      await client.commit(buildOperations({ ...values, id: warehouseId ?? newId, ownerUserId: driverId }, newDriver));
      toast.showSuccess(`${values.name} saved`);
      navigation.goBack();
    },
  });
  if (warehouseId && !warehouse) return <MissingRecordScreen noun="warehouse" />;

  const driverOptions = users
    .filter(({ id, active }) => active || id === ownerUserId)
    .map((user) => ({ value: user.id, label: user.displayName, description: describeRole(user) }));

  return (
    <FormScreen form={form} title={warehouse ? 'Edit warehouse' : 'New warehouse'} submitTitle="Save warehouse">
      <FormTextField name="name" label="Name" />
      <FormChoiceField name="type" label="Type" options={listOptions(WAREHOUSE_TYPES)} />
      {form.watch('type') === 'van' && (
        <FormSelectField
          name="ownerUserId"
          label="Driver"
          hint="A new driver is also assigned this van. Change other assignments under Users."
          options={[{ value: null, label: 'No regular driver' }, ...driverOptions]}
        />
      )}
    </FormScreen>
  );
}
