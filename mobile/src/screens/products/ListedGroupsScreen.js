import { formatCount } from '@roadtill/core';
import { EmptyState, HeaderAction, ListCard, ListRow, Screen, Text } from '../../components/index.js';
import { useClient } from '../../store/index.js';
import { ReorderButtons } from './ReorderButtons.js';
import { useListedGroups } from './useListedGroups.js';

export function ListedGroupsScreen({ navigation }) {
  const client = useClient();
  const groups = useListedGroups();
  const addGroup = () => navigation.navigate('ListedGroupEditor');

  function saveOrder(orderedGroups) {
    const operations = orderedGroups.flatMap(({ id, sortOrder }, index) =>
      sortOrder === index ? [] : { type: 'listedGroup.save', payload: { id, sortOrder: index } },
    );
    return client.commit(operations);
  }

  return (
    <Screen
      width={groups.length > 0 ? 'form' : 'full'}
      actions={<HeaderAction kind="primary" icon="add" title="New group" onPress={addGroup} />}
    >
      {groups.length === 0 ? (
        <EmptyState
          icon="albums"
          title="No listed groups yet"
          message="A group is a short list of products, such as Drinks, that reps pick from when they sell."
          action={{ title: 'Add group', icon: 'add', onPress: addGroup }}
        />
      ) : (
        <Text variant="small" tone="secondary">
          Reps see these lists in this order when they sell.
        </Text>
      )}
      <ListCard>
        {groups.map(({ id, name, productIds }, index) => (
          <ListRow
            key={id}
            title={name}
            subtitle={formatCount(productIds.length, 'product')}
            onPress={() => navigation.navigate('ListedGroupEditor', { groupId: id })}
            trailing={<ReorderButtons name={name} items={groups} index={index} onReorder={saveOrder} />}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
