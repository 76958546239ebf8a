import { formatCount, listHeldLines, planRefill } from '@roadtill/core';
import { Button, Stack } from '../../../components/index.js';
import { useToast } from '../../../hooks/index.js';
import { useClient, useRecordView, useSyncStatus } from '../../../store/index.js';
import { useTheme } from '../../../theme/index.js';

/** Offers the usual lines of a load, an unload or a write-off. Calls `onFill(lines, notice?)`. */
export function FillButton({ kind, draft, onFill }) {
  const client = useClient();
  const records = useRecordView();
  const toast = useToast();
  const { isWide } = useTheme();
  const { isOnline, pendingCount } = useSyncStatus();
  const source = records.get('warehouses', draft.warehouseId);
  const destination = records.get('warehouses', draft.toWarehouseId);

  async function fillSuggestedLoad() {
    if (!isOnline) return toast.showInfo('Suggesting a load needs a connection.');
    // A queued load has to reach the server first, or its goods would be suggested again.
    if (pendingCount > 0) await client.syncNow();
    const sold = await client.api.get('/stock/suggested-load', { warehouseId: destination.id });
    const { lines, shortCount } = planRefill(records, source.id, sold.lines);
    if (lines.length + shortCount === 0)
      return toast.showInfo(`${destination.name} has sold nothing since it was loaded.`);
    onFill(
      lines,
      shortCount > 0 && `${source.name} has too little of ${formatCount(shortCount, 'product')} for a full refill.`,
    );
  }

  const renderButton = (icon, title, onPress) => (
    <Stack align={isWide ? 'flex-start' : 'stretch'}>
      <Button kind="secondary" size="small" icon={icon} title={title} onPress={onPress} />
    </Stack>
  );

  if (destination?.type === 'van') return renderButton('refresh', 'Refill what was sold', fillSuggestedLoad);
  const heldLines = listHeldLines(records, source.id);
  if (kind === 'transfer' && source.type === 'van' && heldLines.length > 0) {
    return renderButton('albums', 'Unload everything', () => onFill(heldLines));
  }
  const unsellableLines = heldLines.filter(({ unsellable }) => unsellable);
  if (kind !== 'writeOff' || unsellableLines.length === 0) return null;
  return renderButton('albums', 'Add all unsellable stock', () => onFill(unsellableLines));
}
