import { DataList, EmptyState, HeaderAction, joinDetails, ListRow, Screen } from '../../components/index.js';
import { useSortedRecords } from '../../hooks/index.js';
import { describeAssignees } from './labels.js';

/** Lists warehouses or journals with the users whose `userField` holds them. `getKind` returns `{ label, icon }`. */
export function AssignableList({ collection, userField, getKind, addTitle, empty, onOpen }) {
  const records = useSortedRecords(collection);
  const users = useSortedRecords('users');
  const getAssignees = ({ id }) => describeAssignees(users, userField, id);
  const addAction = { title: addTitle, onPress: () => onOpen(undefined) };

  return (
    <Screen scroll={false} actions={records.length > 0 && <HeaderAction kind="primary" icon="add" {...addAction} />}>
      <DataList
        data={records}
        onRowPress={({ id }) => onOpen(id)}
        renderRow={(record) => (
          <ListRow
            hasChevron
            icon={getKind(record).icon}
            title={record.name}
            subtitle={joinDetails(getKind(record).label, getAssignees(record))}
          />
        )}
        columns={[
          { title: 'Name', isStrong: true, render: ({ name }) => name },
          { title: 'Type', render: (record) => getKind(record).label },
          { title: 'Assigned to', flex: 2, render: getAssignees },
        ]}
        empty={<EmptyState {...empty} action={addAction} />}
      />
    </Screen>
  );
}
