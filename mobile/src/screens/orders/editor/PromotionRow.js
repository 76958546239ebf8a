import { setPromotionDeclined } from '@roadtill/core';
import { IconButton, joinDetails, LinkButton, ListRow, StatusPill } from '../../../components/index.js';
import { useFormatters } from '../../../store/index.js';

export function PromotionRow({ editor, offer }) {
  const { promotion, earnedQty, isDeclined, line } = offer;
  const { formatQuantity } = useFormatters();
  const { name } = editor.records.get('products', line.productId);
  const toggleDeclined = () => editor.updateCart((cart) => setPromotionDeclined(cart, promotion.id, !isDeclined));

  if (isDeclined) {
    return (
      <ListRow
        icon="gift"
        title={promotion.name}
        subtitle="Removed from this order"
        trailing={<LinkButton title="Add back" onPress={toggleDeclined} />}
      />
    );
  }
  return (
    <ListRow
      icon="gift"
      title={`${formatQuantity(line.qty)} × ${name}`}
      subtitle={joinDetails(
        promotion.name,
        line.qty < earnedQty && `${formatQuantity(earnedQty)} earned, too little stock`,
      )}
      status={<StatusPill label="FOC" tone="success" />}
      trailing={
        <IconButton icon="close" tone="secondary" label={`Remove ${promotion.name}`} onPress={toggleDeclined} />
      }
    />
  );
}
