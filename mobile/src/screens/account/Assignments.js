import { ListCard, ListRow, Section } from '../../components/index.js';
import { useNameLookup } from '../../hooks/index.js';

const joinNames = (ids, getName) => ids.map((id) => getName(id)).join(', ');

/** The warehouses and journals of `user`. */
export function Assignments({ user }) {
  const warehouseNames = joinNames(user.warehouseIds, useNameLookup('warehouses'));
  const journalNames = joinNames(user.journalIds, useNameLookup('journals'));
  return (
    <Section title="Assignments">
      <ListCard>
        <ListRow
          icon="cube"
          title="Warehouses"
          subtitle={warehouseNames || 'None. Selling needs one, which an Admin assigns.'}
        />
        <ListRow
          icon="cash"
          title="Journals"
          subtitle={journalNames || 'None. Taking payments needs one, which an Admin assigns.'}
        />
      </ListCard>
    </Section>
  );
}
