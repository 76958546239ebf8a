import { useTheme } from '../../theme/index.js';
import { IconButton } from '../buttons/IconButton.js';
import { TextField } from './TextField.js';

/** `placeholder` says what can be searched, such as "Name or SKU". */
export function SearchField({ value, onChange, label = 'Search', placeholder = label, ...fieldProps }) {
  const { isWide } = useTheme();
  return (
    <TextField
      role="searchbox"
      label={label}
      isLabelHidden
      placeholder={placeholder}
      icon="search"
      size={isWide ? 'small' : 'large'}
      value={value}
      onChange={onChange}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value ? (
          <IconButton icon="close-circle" label="Clear" size={20} tone="secondary" onPress={() => onChange('')} />
        ) : undefined
      }
      {...fieldProps}
    />
  );
}
