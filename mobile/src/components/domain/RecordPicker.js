import { Button } from '../buttons/Button.js';
import { ListRow } from '../data/ListRow.js';
import { OptionRow } from '../overlays/OptionRow.js';
import { SearchList } from '../overlays/SearchList.js';
import { Sheet } from '../overlays/Sheet.js';

/**
 * A search sheet over `records`. A tap calls `onSelect(record)` and then `onClose()`. With `selectedIds` the rows are
 * checkboxes, the sheet stays open, and `onSelect` is expected to toggle the record.
 *
 * @param {Function} props.describeRecord Returns the ListRow props of a record.
 */
export function RecordPicker({
  records,
  search,
  placeholder,
  describeRecord,
  empty,
  selectedIds,
  onSelect,
  onClose,
  ...sheetProps
}) {
  function pickRecord(record) {
    onSelect(record);
    if (!selectedIds) onClose();
  }

  function renderRow(record) {
    const { leading, ...rowProps } = describeRecord(record);
    const onPress = () => pickRecord(record);
    if (!selectedIds) return <ListRow leading={leading} {...rowProps} hasChevron={false} onPress={onPress} />;
    return <OptionRow isMultiple isSelected={selectedIds.includes(record.id)} {...rowProps} onPress={onPress} />;
  }

  const doneButton = selectedIds && <Button title="Done" amount={`${selectedIds.length} chosen`} onPress={onClose} />;
  return (
    <Sheet scroll={false} onClose={onClose} footer={doneButton} {...sheetProps}>
      <SearchList
        items={records}
        search={search}
        placeholder={placeholder}
        renderRow={renderRow}
        onPick={pickRecord}
        empty={empty}
      />
    </Sheet>
  );
}
