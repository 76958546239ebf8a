import { SelectField } from '../../components/index.js';

/** A SelectField over `warehouses`. */
export function WarehouseField({ warehouses, ...fieldProps }) {
  const options = warehouses.map(({ id, name }) => ({ value: id, label: name }));
  return <SelectField label="Warehouse" placeholder="Choose" options={options} {...fieldProps} />;
}
