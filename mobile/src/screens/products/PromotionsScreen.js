import { compareStrings, isPromotionRunning } from '@roadtill/core';
import { DataList, EmptyState, HeaderAction, ListRow, Screen, StatusPill, Text } from '../../components/index.js';
import { useNameLookup, useScreenLink } from '../../hooks/index.js';
import { useFormatters, useRecords, useToday } from '../../store/index.js';

const STATUSES = {
  running: { rank: 0, label: 'Running', tone: 'success' },
  upcoming: { rank: 1, label: 'Upcoming', tone: 'info' },
  paused: { rank: 2, label: 'Paused', tone: 'attention' },
  ended: { rank: 3, label: 'Ended', tone: 'neutral' },
};

function getStatus(promotion, today) {
  if (isPromotionRunning(promotion, today)) return STATUSES.running;
  if (promotion.endDate < today) return STATUSES.ended;
  return promotion.active ? STATUSES.upcoming : STATUSES.paused;
}

export function PromotionsScreen({ navigation }) {
  const today = useToday();
  const { formatDate, formatQuantity } = useFormatters();
  const getProductName = useNameLookup('products');
  const addPromotion = useScreenLink()('PromotionEditor');
  const promotions = useRecords('promotions')
    .map((promotion) => ({ ...promotion, status: getStatus(promotion, today) }))
    .sort((left, right) => left.status.rank - right.status.rank || compareStrings(right.startDate, left.startDate));

  const renderStatus = ({ status }) => <StatusPill label={status.label} tone={status.tone} />;
  const describeDates = ({ startDate, endDate }) => `${formatDate(startDate)} – ${formatDate(endDate)}`;
  function describeOffer({ productId, buyQty, freeProductId, freeQty }) {
    const freeProduct = freeProductId === productId ? '' : ` × ${getProductName(freeProductId)}`;
    return `Buy ${formatQuantity(buyQty)} × ${getProductName(productId)}, get ${formatQuantity(freeQty)}${freeProduct} free`;
  }

  return (
    <Screen
      scroll={false}
      actions={addPromotion && <HeaderAction kind="primary" icon="add" title="New promotion" onPress={addPromotion} />}
    >
      <DataList
        data={promotions}
        onRowPress={addPromotion && (({ id }) => navigation.navigate('PromotionEditor', { promotionId: id }))}
        renderRow={(promotion) => (
          <ListRow title={promotion.name} subtitle={describeOffer(promotion)} status={renderStatus(promotion)}>
            <Text variant="caption">{describeDates(promotion)}</Text>
          </ListRow>
        )}
        columns={[
          { title: 'Promotion', flex: 2, isStrong: true, render: ({ name }) => name },
          { title: 'Offer', flex: 3.5, render: describeOffer },
          { title: 'Dates', flex: 2, render: describeDates },
          { title: 'Status', width: 90, render: renderStatus },
        ]}
        empty={
          <EmptyState
            icon="gift"
            title="No promotions yet"
            message="A promotion such as “buy 10, get 1 free” adds its free units to orders by itself."
            action={addPromotion && { title: 'Add promotion', icon: 'add', onPress: addPromotion }}
          />
        }
      />
    </Screen>
  );
}
