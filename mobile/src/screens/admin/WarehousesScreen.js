import { AssignableList } from './AssignableList.js';
import { WAREHOUSE_TYPES } from './labels.js';

export function WarehousesScreen({ navigation }) {
  return (
    <AssignableList
      collection="warehouses"
      userField="warehouseIds"
      getKind={({ type }) => WAREHOUSE_TYPES[type]}
      addTitle="New warehouse"
      empty={{ icon: 'cube', title: 'No warehouses yet', message: 'Add one for each van, and one for your depot.' }}
      onOpen={(warehouseId) => navigation.navigate('WarehouseEditor', { warehouseId })}
    />
  );
}
