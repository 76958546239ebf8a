import { createSearch } from '@roadtill/core';
import { Button } from '../buttons/Button.js';
import { EmptyState } from '../feedback/EmptyState.js';
import { OptionRow } from './OptionRow.js';
import { SearchList } from './SearchList.js';
import { Sheet } from './Sheet.js';

const MAX_UNSEARCHED_OPTION_COUNT = 8;

const searchOptions = createSearch(({ label, description = '' }) => [label, description]);
const getOptionKey = (option) => String(option.value);

/** Chooses among `options`, `[{ value, label, description }]`. With `isMultiple`, `value` is an array. */
export function OptionSheet({
  options,
  value,
  onChange,
  isMultiple = false,
  emptyMessage = 'Nothing to choose from yet',
  onClose,
  ...sheetProps
}) {
  const isSearchable = options.length > MAX_UNSEARCHED_OPTION_COUNT;
  const isSelected = (option) => (isMultiple ? value.includes(option.value) : option.value === value);

  function pickOption(option) {
    if (isMultiple) {
      onChange(isSelected(option) ? value.filter((other) => other !== option.value) : [...value, option.value]);
    } else {
      onClose();
      onChange(option.value);
    }
  }

  const renderOption = (option, key) => (
    <OptionRow
      key={key}
      title={option.label}
      subtitle={option.description}
      isMultiple={isMultiple}
      isSelected={isSelected(option)}
      onPress={() => pickOption(option)}
    />
  );

  return (
    <Sheet
      scroll={!isSearchable}
      isPadded={false}
      onClose={onClose}
      footer={isMultiple && <Button title="Done" onPress={onClose} />}
      {...sheetProps}
    >
      {isSearchable ? (
        <SearchList
          items={options}
          search={searchOptions}
          renderRow={renderOption}
          keyExtractor={getOptionKey}
          onPick={pickOption}
        />
      ) : (
        options.map((option) => renderOption(option, getOptionKey(option)))
      )}
      {options.length === 0 && <EmptyState tone="neutral" title={emptyMessage} />}
    </Sheet>
  );
}
