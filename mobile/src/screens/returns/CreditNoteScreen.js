import { Button, Columns, EmptyState, joinDetails, Screen, Section, Timeline } from '../../components/index.js';
import { useName, useNameLookup, useScreenLink } from '../../hooks/index.js';
import { useDocument, useDocumentSyncState, useFormatters, useRecord } from '../../store/index.js';
import { AllocationsSection } from '../documents/AllocationsSection.js';
import { DocumentSummary } from '../documents/DocumentSummary.js';
import { UnloadedDocumentScreen } from '../documents/UnloadedDocumentScreen.js';
import { CreditNoteStatusPill } from './CreditNoteStatusPill.js';
import { ReturnedGoods } from './ReturnedGoods.js';

function CreditNoteDetail({ creditNote, records }) {
  const linkTo = useScreenLink();
  const getUserName = useNameLookup('users');
  const warehouseName = useName('warehouses', creditNote.warehouseId);
  const { formatDate, formatDateTime, formatMoney } = useFormatters();
  const { id, invoiceId, repId, approvedBy, isOpening } = creditNote;

  const rows = [
    { label: 'Date', value: formatDate(creditNote.date) },
    invoiceId && { label: 'Invoice', value: creditNote.invoiceNumber, onPress: linkTo('Invoice', { invoiceId }) },
    { label: 'Reason', value: creditNote.reason },
  ];
  const events = [
    approvedBy && {
      icon: 'shield-checkmark',
      title: approvedBy === repId ? 'Self-approved' : 'Approved with a Manager’s code',
      subtitle: getUserName(approvedBy),
    },
    {
      icon: 'return-down-back',
      title: isOpening ? 'Brought forward' : `Returned to ${warehouseName}`,
      subtitle: joinDetails(getUserName(repId), formatDateTime(creditNote.createdAt)),
    },
  ];
  const openDocument = linkTo('Document', { collection: 'creditNotes', id });

  return (
    <Screen width="full" footer={<Button icon="share" title="Share credit note" onPress={openDocument} />}>
      <Columns>
        <>
          <DocumentSummary
            collection="creditNotes"
            record={creditNote}
            figure={{ label: 'Credit', value: formatMoney(creditNote.total) }}
            status={<CreditNoteStatusPill creditNote={creditNote} />}
            rows={rows}
          />
          {!isOpening && <ReturnedGoods creditNote={creditNote} />}
        </>
        <>
          <AllocationsSection source={creditNote} records={records} />
          <Section title="History">
            <Timeline events={events} />
          </Section>
        </>
      </Columns>
    </Screen>
  );
}

function LoadedCreditNote({ id }) {
  const query = useDocument('creditNotes', id);
  if (!query.record) return <UnloadedDocumentScreen noun="credit note" query={query} />;
  return <CreditNoteDetail creditNote={query.record} records={query.records} />;
}

export function CreditNoteScreen({ navigation, route }) {
  const { creditNoteId } = route.params;
  const creditNote = useRecord('creditNotes', creditNoteId);
  const isQueued = useDocumentSyncState('creditNotes', creditNoteId) !== 'synced';
  if (creditNote || !isQueued) return <LoadedCreditNote id={creditNoteId} />;

  // A queued return has no credit note once newer data leaves too little to return.
  return (
    <Screen width="full">
      <EmptyState
        icon="alert-circle"
        tone="attention"
        title="This return needs a fix"
        message="Its invoice has changed since you recorded it. The return is kept in the Sync queue."
        action={{ title: 'Open the Sync queue', onPress: () => navigation.navigate('SyncQueue') }}
      />
    </Screen>
  );
}
