import {
  describeIssuedNumbers,
  FAILURES_BY_DOCUMENT,
  groupIssuedNumbers,
  ISSUED_NUMBER_STATE_LABELS,
} from '@roadtill/core';
import { joinDetails, LinkButton, ListRow, Row, StatusPill, Text } from '../../components/index.js';
import { useNameLookup } from '../../hooks/index.js';
import { useFormatters, useRecordView } from '../../store/index.js';
import { ExpandableSection } from '../customers/ExpandableSection.js';
import { useRecordLink } from '../review/useRecordLink.js';

const TONES_BY_STATE = {
  missing: 'danger',
  failed: 'attention',
  writtenOff: 'neutral',
  withdrawn: 'neutral',
  pending: 'attention',
  arrived: 'success',
};

const NOUNS_BY_COLLECTION = {
  orders: 'Order',
  invoices: 'Invoice',
  payments: 'Payment',
  creditNotes: 'Return',
  paymentReversals: 'Payment reversal',
  stockDocuments: 'Stock document',
  cases: 'Case',
  dayCloses: 'Day close',
};

/** Shows what became of each TMP number on the close. `onWriteOff(tmpNumber)` is set for a Manager. */
export function IssuedNumbersSection({ dayClose, onWriteOff }) {
  const records = useRecordView();
  const linkToRecord = useRecordLink();
  const getCustomerName = useNameLookup('customers');
  const getUserName = useNameLookup('users');
  const { formatMoney } = useFormatters();

  function linkToOutcome({ state, collection, id }) {
    if (state === 'arrived' || state === 'pending') return linkToRecord(collection, id);
    const [failure] = state === 'failed' ? records.find(FAILURES_BY_DOCUMENT, id) : [];
    return failure && linkToRecord('reviewItems', failure.id);
  }

  function renderRow(issued) {
    const { tmpNumber, number, state, collection, customerId, amount } = issued;
    return (
      <ListRow
        key={tmpNumber}
        title={tmpNumber}
        subtitle={joinDetails(
          state === 'arrived' ? number : NOUNS_BY_COLLECTION[collection],
          customerId && getCustomerName(customerId),
        )}
        status={<StatusPill tone={TONES_BY_STATE[state]} label={ISSUED_NUMBER_STATE_LABELS[state]} />}
        value={Number.isFinite(amount) ? formatMoney(amount) : undefined}
        onPress={linkToOutcome(issued)}
      >
        {state === 'writtenOff' && (
          <Text variant="caption">{`${getUserName(issued.writtenOffBy)}: ${issued.reason}`}</Text>
        )}
        {state === 'missing' && onWriteOff && (
          <Row>
            <LinkButton
              isInline
              tone="danger"
              title="Write off"
              label={`Write off ${tmpNumber}`}
              onPress={() => onWriteOff(tmpNumber)}
            />
          </Row>
        )}
      </ListRow>
    );
  }

  return (
    <ExpandableSection
      title="Numbers issued"
      description={describeIssuedNumbers(dayClose)}
      items={groupIssuedNumbers(dayClose).flatMap(({ issuedNumbers }) => issuedNumbers)}
      initialCount={6}
      renderRow={renderRow}
    />
  );
}
