import { SelectField } from '../../components/index.js';

const NO_COLUMN = { value: null, label: 'Not imported' };

/** Chooses the columns of the file that fill `field`. `value` is a list of column ids. */
export function ColumnField({ field, columns, value, onChange, ...fieldProps }) {
  const { label, hint, isMultiple, isRequired } = field;
  const options = columns.map(({ id, heading, example }) => ({
    value: id,
    label: heading || `Column ${id}`,
    description: `Column ${id} · ${example || 'empty'}`,
  }));
  const examples = value.map((id) => columns.find((column) => column.id === id).example).filter(Boolean);
  const sharedProps = {
    label,
    placeholder: isRequired || fieldProps.error ? 'Choose a column' : NO_COLUMN.label,
    hint: examples.length > 0 ? `For example: ${examples[0]}` : hint,
    ...fieldProps,
  };

  if (isMultiple)
    return <SelectField isMultiple options={options} value={value} onChange={onChange} {...sharedProps} />;
  return (
    <SelectField
      options={isRequired ? options : [NO_COLUMN, ...options]}
      value={value[0]}
      onChange={(id) => onChange(id ? [id] : [])}
      {...sharedProps}
    />
  );
}
