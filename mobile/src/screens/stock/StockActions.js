import { ActionTiles } from '../../components/index.js';
import { useScreenLink } from '../../hooks/index.js';

/** Opens the editor for each kind of document in `warehouse`. Renders nothing for a rep. */
export function StockActions({ warehouse, canTransfer }) {
  const linkTo = useScreenLink();
  const isVan = warehouse.type === 'van';

  function createAction(icon, title, kind, field = 'warehouseId') {
    const onPress = linkTo('StockEditor', { kind, [field]: warehouse.id });
    return onPress && { icon, title, onPress };
  }

  return (
    <ActionTiles
      actions={[
        canTransfer && isVan && createAction('log-in', 'Load', 'transfer', 'toWarehouseId'),
        canTransfer && isVan && createAction('log-out', 'Unload', 'transfer'),
        createAction('add-circle', 'Receive', 'receipt'),
        canTransfer && !isVan && createAction('swap-horizontal', 'Transfer', 'transfer'),
        createAction('clipboard', 'Count', 'count'),
        createAction('trash', 'Write off', 'writeOff'),
      ]}
    />
  );
}
