import { Banner, SelectField, useFormField } from '../../components/index.js';
import { useNameLookup } from '../../hooks/index.js';
import { useUser } from '../../store/index.js';

/** The form's `warehouseId`. It is hidden while it holds the user's only warehouse. */
export function ReturnWarehouseField() {
  const { warehouseIds } = useUser();
  const getWarehouseName = useNameLookup('warehouses');
  const { value, onChange, error } = useFormField('warehouseId');
  if (warehouseIds.length === 0) {
    return (
      <Banner
        tone={error ? 'danger' : 'attention'}
        title="You have no van or warehouse"
        message="Returned goods go into one. An Admin assigns it to you."
      />
    );
  }
  if (warehouseIds.length === 1 && warehouseIds[0] === value) return null;
  const options = warehouseIds.map((id) => ({ value: id, label: getWarehouseName(id) }));
  return (
    <SelectField label="Goes into" icon="cube" options={options} value={value} onChange={onChange} error={error} />
  );
}
