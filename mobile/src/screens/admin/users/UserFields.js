import { ROLE_LABELS } from '@roadtill/core';
import { useWatch } from 'react-hook-form';
import { FormSelectField, FormSwitchRow, ListCard } from '../../../components/index.js';
import { useSortedRecords } from '../../../hooks/index.js';
import { FormChoiceField } from '../FormChoiceField.js';
import { JOURNAL_KINDS, WAREHOUSE_TYPES } from '../labels.js';

const ROLE_DESCRIPTIONS = {
  rep: 'Sells from a van, takes payments and handles returns.',
  manager: 'Plans routes, issues codes, and keeps customers, products and stock.',
  admin: 'Does all that a Manager does, and runs users and settings.',
};
const ROLE_OPTIONS = Object.keys(ROLE_DESCRIPTIONS).map((role) => ({ value: role, label: ROLE_LABELS[role] }));

/** The role and assignments of a new or existing user. */
export function UserFields({ control }) {
  const role = useWatch({ control, name: 'role' });
  const warehouseOptions = useSortedRecords('warehouses').map(({ id, name, type }) => ({
    value: id,
    label: name,
    description: WAREHOUSE_TYPES[type].label,
  }));
  const journalOptions = useSortedRecords('journals').map(({ id, name, kind }) => ({
    value: id,
    label: name,
    description: JOURNAL_KINDS[kind].label,
  }));

  return (
    <>
      <FormChoiceField name="role" label="Role" hint={ROLE_DESCRIPTIONS[role]} options={ROLE_OPTIONS} />
      {role === 'manager' && (
        <ListCard>
          <FormSwitchRow
            name="csr"
            label="Customer service agent"
            description="Starts on Cases, with a Manager’s permissions."
          />
        </ListCard>
      )}
      <FormSelectField
        isMultiple
        name="warehouseIds"
        label="Warehouses"
        hint="What they can sell from."
        icon="cube"
        placeholder="None"
        emptyMessage="Add a warehouse in Admin first"
        options={warehouseOptions}
      />
      <FormSelectField
        isMultiple
        name="journalIds"
        label="Journals"
        hint="What they can take payments into."
        icon="cash"
        placeholder="None"
        emptyMessage="Add a journal in Admin first"
        options={journalOptions}
      />
    </>
  );
}
