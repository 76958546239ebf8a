import { Icon } from '../base/Icon.js';
import { ListRow } from '../data/ListRow.js';
import { CheckMark } from '../inputs/Checkbox.js';

/** A ListRow that acts as a radio button, or as a checkbox with `isMultiple`. */
export function OptionRow({ isSelected, isMultiple = false, ...rowProps }) {
  const mark = isMultiple ? (
    <CheckMark isChecked={isSelected} />
  ) : (
    <Icon
      name={isSelected ? 'radio-button-on' : 'radio-button-off'}
      size={24}
      tone={isSelected ? 'link' : 'secondary'}
    />
  );
  return (
    <ListRow
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      leading={mark}
      hasChevron={false}
      {...rowProps}
    />
  );
}
