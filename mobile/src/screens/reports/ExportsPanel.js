import { Button, Columns, ListCard, ListRow, Section } from '../../components/index.js';
import { useExport } from '../../lists/index.js';
import { useSyncStatus } from '../../store/index.js';
import { OfflineNotice } from '../account/index.js';

const DATED_EXPORTS = [
  { name: 'invoices', title: 'Invoices', subtitle: 'One row per invoice, with its tax' },
  { name: 'invoiceLines', title: 'Invoice lines', subtitle: 'One row per product sold or given free' },
  { name: 'creditNotes', title: 'Credit notes', subtitle: 'One row per credit note, with its reason' },
  { name: 'creditNoteLines', title: 'Credit note lines', subtitle: 'One row per product returned' },
  { name: 'cashBook', title: 'Cash book', subtitle: 'Payments and reversals, with their journal' },
];

const UNDATED_EXPORTS = [
  { name: 'customers', title: 'Customers', subtitle: 'Details, terms and balances' },
  { name: 'products', title: 'Products', subtitle: 'SKUs, units and prices' },
];

function ExportList({ entries, params }) {
  const exportCsv = useExport();
  const { isOnline } = useSyncStatus();
  return (
    <ListCard>
      {entries.map(({ name, title, subtitle }) => (
        <ListRow
          key={name}
          title={title}
          subtitle={subtitle}
          trailing={
            <Button
              size="small"
              kind="secondary"
              icon="download"
              title="CSV"
              label={`${title} CSV`}
              disabled={!isOnline}
              onPress={() => exportCsv(name, params)}
            />
          }
        />
      ))}
    </ListCard>
  );
}

export function ExportsPanel({ from, to }) {
  return (
    <>
      <OfflineNotice activity="Exporting" />
      <Columns>
        <Section title="For the chosen dates">
          <ExportList entries={DATED_EXPORTS} params={{ from, to }} />
        </Section>
        <Section title="As of today">
          <ExportList entries={UNDATED_EXPORTS} />
        </Section>
      </Columns>
    </>
  );
}
