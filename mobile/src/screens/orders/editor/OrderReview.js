import { getAvailableCredit, negateDecimal, subtractDecimals } from '@roadtill/core';
import {
  CustomerCard,
  DataList,
  EmptyState,
  LinkButton,
  ListCard,
  SelectField,
  SwitchRow,
  Text,
} from '../../../components/index.js';
import { useSortedRecords } from '../../../hooks/index.js';
import { useFormatters, useRecord, useUser } from '../../../store/index.js';
import { CartLineRow } from './CartLineRow.js';
import { PromotionRow } from './PromotionRow.js';

/** Groups the rows by product, so that free units follow the line that they go with. */
function listReviewRows({ lines, lineTotals, promotionOffers }) {
  const rowsByProduct = new Map();
  const addRow = (productId, row) => rowsByProduct.set(productId, [...(rowsByProduct.get(productId) ?? []), row]);
  lines.forEach((line, index) => {
    if (!line.promotionId) addRow(line.productId, { id: line.id, line, lineTotal: lineTotals[index] });
  });
  for (const offer of promotionOffers) addRow(offer.promotion.productId, { id: offer.line.id, offer });
  return [...rowsByProduct.values()].flat();
}

function OrderCustomerCard({ editor: { customer, pricing, confirmedOrder } }) {
  const { formatMoney } = useFormatters();
  const availableCredit = getAvailableCredit(customer);
  if (availableCredit === null) return <CustomerCard customer={customer} />;

  const creditLeft = subtractDecimals(availableCredit, subtractDecimals(pricing.total, confirmedOrder?.total ?? 0));
  const overLimitText = `${formatMoney(negateDecimal(creditLeft))} over the credit limit`;
  const subtitle =
    creditLeft < 0 ? (
      <Text variant="captionStrong" tone="danger">
        {overLimitText}
      </Text>
    ) : (
      `${formatMoney(creditLeft)} credit left after this order`
    );
  return <CustomerCard customer={customer} subtitle={subtitle} />;
}

function WarehouseField({ editor: { cart, storedOrder, updateCart } }) {
  const user = useUser();
  const { warehouseIds } = useRecord('users', storedOrder?.repId) ?? user;
  const warehouses = useSortedRecords('warehouses').filter(
    ({ id }) => id === cart.warehouseId || warehouseIds.includes(id),
  );
  if (warehouses.length < 2) return null;
  return (
    <SelectField
      label="Sell from"
      icon="cube"
      options={warehouses.map(({ id, name }) => ({ value: id, label: name }))}
      value={cart.warehouseId}
      onChange={(warehouseId) => updateCart((current) => ({ ...current, warehouseId }))}
    />
  );
}

export function OrderReview({ editor, notices, onAddProducts }) {
  const { cart, records, pricing, warehouse, canGiveFoc, canChooseDelivery, updateCart } = editor;
  const lineProps = { cart, records, pricing, warehouse, canGiveFoc, updateCart };
  const hasLines = cart.lines.length > 0;
  return (
    <DataList
      data={listReviewRows(pricing)}
      renderRow={({ offer, line, lineTotal }) =>
        offer ? (
          <PromotionRow editor={editor} offer={offer} />
        ) : (
          <CartLineRow {...lineProps} line={line} lineTotal={lineTotal} />
        )
      }
      header={
        <>
          {notices}
          <OrderCustomerCard editor={editor} />
          <WarehouseField editor={editor} />
        </>
      }
      empty={
        <EmptyState
          icon="cart"
          title="Nothing on this order yet"
          message="Products that you add appear here."
          action={onAddProducts && { title: 'Add products', icon: 'add', onPress: onAddProducts }}
        />
      }
      footer={
        <>
          {hasLines && onAddProducts && <LinkButton icon="add" title="Add products" onPress={onAddProducts} />}
          {hasLines && canChooseDelivery && (
            <ListCard>
              <SwitchRow
                label="Deliver later"
                description="Hold the stock, invoice on delivery"
                value={cart.deliverLater}
                onChange={(deliverLater) => updateCart((current) => ({ ...current, deliverLater }))}
              />
            </ListCard>
          )}
        </>
      }
    />
  );
}
