import { useNavigation, useRoute } from '@react-navigation/native';
import { isManager } from '@roadtill/core';
import { useSortedRecords } from '../../hooks/index.js';
import { useUser } from '../../store/index.js';

/** Keeps the choice of warehouse in the screen's params. A Manager starts on a main warehouse, and a rep on their van. */
export function useWarehouseParam() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const user = useUser();
  const warehouses = useSortedRecords('warehouses').filter(
    ({ id }) => isManager(user) || user.warehouseIds.includes(id),
  );
  const defaultType = isManager(user) ? 'main' : 'van';
  const warehouse =
    warehouses.find(({ id }) => id === params?.warehouseId) ??
    warehouses.find(({ type }) => type === defaultType) ??
    warehouses[0];
  return { warehouses, warehouse, selectWarehouse: (warehouseId) => navigation.setParams({ warehouseId }) };
}
