import { isManager } from '@roadtill/core';
import {
  Banner,
  Button,
  Card,
  Columns,
  CustomerCard,
  joinDetails,
  Row,
  Screen,
  Section,
  Text,
  Timeline,
} from '../../components/index.js';
import { useName, useNameLookup } from '../../hooks/index.js';
import { PinPreview } from '../../maps/index.js';
import { useDocument, useFormatters, useRecord, useUser } from '../../store/index.js';
import { UnloadedDocumentScreen } from '../documents/UnloadedDocumentScreen.js';
import { describeReviewItem } from './describeReviewItem.js';
import { FailedContent } from './FailedContent.js';
import { ReviewActions } from './ReviewActions.js';
import { RESOLUTION_PILLS, ReviewPills } from './ReviewPills.js';
import { useRecordLink } from './useRecordLink.js';

const ARRIVAL_EVENTS = {
  flagged: { title: 'Posted and flagged', icon: 'flag', tone: 'attention' },
  failed: { title: 'Refused at sync', icon: 'close', tone: 'danger' },
  newCustomer: { title: 'Customer added', icon: 'storefront', tone: 'info' },
  pinRequest: { title: 'Pin requested', icon: 'location', tone: 'info' },
};

function ReviewTimeline({ item }) {
  const { formatDateTime } = useFormatters();
  const getUserName = useNameLookup('users');
  const describeAuthor = (userId, time) => joinDetails(getUserName(userId), formatDateTime(time));
  const resolution = RESOLUTION_PILLS[item.state];
  const events = [
    { ...ARRIVAL_EVENTS[item.kind], subtitle: describeAuthor(item.userId, item.createdAt) },
    resolution
      ? {
          title: resolution.label,
          tone: resolution.tone,
          subtitle: describeAuthor(item.resolvedBy, item.resolvedAt),
          body: item.resolutionNote,
        }
      : { title: 'Waiting for a Manager', isUpcoming: true },
  ];
  return <Timeline events={events} />;
}

function ReviewItemDetail({ item }) {
  const user = useUser();
  const linkToRecord = useRecordLink();
  const { formatMoney } = useFormatters();
  const senderName = useName('users', item.userId);
  const customer = useRecord('customers', item.customerId);
  const document = useRecord(item.documentCollection, item.documentId);
  const hasDocument = item.documentCollection !== 'customers' && (item.kind === 'flagged' || Boolean(document));
  const openDocument = hasDocument && linkToRecord(item.documentCollection, item.documentId);

  return (
    <Screen width="full" footer={item.state === 'open' && isManager(user) && <ReviewActions item={item} />}>
      <Columns>
        <>
          <Card>
            <Row wrap justify="space-between">
              <Text variant="heading">{describeReviewItem(item)}</Text>
              {item.amount !== null && <Text variant="total">{formatMoney(item.amount)}</Text>}
            </Row>
            <ReviewPills item={item} />
            {item.kind === 'failed' && item.userId !== user.id ? (
              <Banner tone="neutral" icon="phone-portrait" title={`${senderName} was told`} message={item.message} />
            ) : (
              <Text>{item.message}</Text>
            )}
            {openDocument && <Button kind="secondary" size="small" title="Open the document" onPress={openDocument} />}
          </Card>
          {customer && <CustomerCard customer={customer} onPress={linkToRecord('customers', customer.id)} />}
        </>
        <>
          {item.position && <PinPreview point={item.position} />}
          <FailedContent item={item} />
          <Section title="History">
            <ReviewTimeline item={item} />
          </Section>
        </>
      </Columns>
    </Screen>
  );
}

export function ReviewItemScreen({ route }) {
  const query = useDocument('reviewItems', route.params.itemId);
  if (!query.record) return <UnloadedDocumentScreen noun="item" query={query} />;
  return <ReviewItemDetail item={query.record} />;
}
