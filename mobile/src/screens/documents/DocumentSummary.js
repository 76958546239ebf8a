import { StyleSheet } from 'react-native';
import {
  Card,
  CustomerCard,
  Divider,
  FlagPills,
  KeyValueList,
  Row,
  Stat,
  SyncStatePill,
} from '../../components/index.js';
import { useScreenLink } from '../../hooks/index.js';
import { useRecord } from '../../store/index.js';
import { SyncFailureBanner } from './SyncFailureBanner.js';

/** Heads the detail of an invoice, payment or credit note. `figure` holds Stat props, and `rows` KeyValueRow props. */
export function DocumentSummary({ collection, record, figure, status, rows }) {
  const linkTo = useScreenLink();
  const { id, number, tmpNumber, customerId, flags } = record;
  const customer = useRecord('customers', customerId);
  const tmpRow = tmpNumber && tmpNumber !== number && { label: 'Issued as', value: tmpNumber };
  return (
    <>
      <SyncFailureBanner collection={collection} id={id} />
      <CustomerCard customer={customer} onPress={linkTo('Customer', { customerId })} />
      <Card>
        <Row justify="space-between" wrap>
          <Stat variant="figure" {...figure} />
          <Row wrap style={styles.pills}>
            {status}
            <SyncStatePill collection={collection} id={id} />
            <FlagPills flags={flags} />
          </Row>
        </Row>
        <Divider />
        <KeyValueList rows={[{ label: 'Number', value: number }, tmpRow, ...rows]} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  pills: { flexShrink: 1 },
});
