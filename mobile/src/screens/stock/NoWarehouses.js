import { isManager } from '@roadtill/core';
import { EmptyState, Screen } from '../../components/index.js';
import { useScreenLink } from '../../hooks/index.js';
import { useUser } from '../../store/index.js';

export function NoWarehouses({ title = 'No warehouse yet' }) {
  const user = useUser();
  const addWarehouse = useScreenLink()('WarehouseEditor');
  const request = isManager(user) ? 'Ask an Admin to add one.' : 'Ask an Admin to assign you a van.';
  return (
    <Screen>
      <EmptyState
        icon="cube"
        title={title}
        message={addWarehouse ? 'Add your depot and each van as a warehouse.' : request}
        action={addWarehouse && { title: 'Add warehouse', icon: 'add', onPress: addWarehouse }}
      />
    </Screen>
  );
}
