import { SelectField } from '../../components/index.js';

const NO_COLUMN = { value: null, label: 'Not imported' };

function getHint({ name, label, hint }, chosenColumns) {
  const column = chosenColumns.find(({ example }) => example);
  if (!column) return hint;
  return column.negatedField === name
    ? `A yes here means not ${label.toLowerCase()}.`
    : `For example: ${column.example}`;
}

/** Chooses the columns of the file that fill `field`. `value` is a list of column ids. */
export function ColumnField({ field, columns, value, onChange, ...fieldProps }) {
  const { label, isMultiple, isRequired } = field;
  const options = columns.map(({ id, heading, example }) => ({
    value: id,
    label: heading || `Column ${id}`,
    description: `Column ${id} · ${example || 'empty'}`,
  }));
  const chosenColumns = value.map((id) => columns.find((column) => column.id === id));
  const sharedProps = {
    label,
    placeholder: isRequired || fieldProps.error ? 'Choose a column' : NO_COLUMN.label,
    hint: getHint(field, chosenColumns),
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
