import { findCartLine, setLineQuantity, setProductQuantity, toggleLineFoc } from '@roadtill/core';
import { memo } from 'react';
import { View } from 'react-native';
import { LinkButton, Row, Text, TitleLine, Toggle } from '../../../components/index.js';
import { useFormatters, useServices } from '../../../store/index.js';
import { createStyles, useTheme } from '../../../theme/index.js';
import { QuantityStepper } from './QuantityStepper.js';
import { StockNote } from './StockNote.js';

export const CartLineRow = memo(function CartLineRow({ line, lineTotal, ...editor }) {
  const { cart, records, pricing, warehouse, canGiveFoc, updateCart } = editor;
  const { id, productId, qty, foc, unitPrice } = line;
  const styles = useStyles();
  const { isNarrow } = useTheme();
  const { createId } = useServices();
  const { formatMoney, formatPrice } = useFormatters();
  const { name } = records.get('products', productId);
  const label = foc ? `free ${name}` : name;

  const freeUnit = { productId, qty: Math.min(1, pricing.getMaxQuantity({ productId, qty: 0 })), foc: true };
  const canAddFreeUnits = canGiveFoc && !foc && freeUnit.qty > 0 && !findCartLine(cart, productId, true);
  const addFreeUnit = () => updateCart((current) => setProductQuantity(current, { id: createId(), ...freeUnit }));
  const setQuantity = (nextQty) => updateCart((current) => setLineQuantity(current, id, nextQty));

  const priceDetails = (
    <View style={styles.price}>
      <Text variant="caption">{foc ? `Worth ${formatPrice(unitPrice)}` : `× ${formatPrice(unitPrice)}`}</Text>
      {canAddFreeUnits && <LinkButton isInline size="small" title="Add free units" onPress={addFreeUnit} />}
    </View>
  );

  return (
    <View style={styles.row}>
      <TitleLine
        title={name}
        titleLineCount={4}
        value={foc ? 'Free' : formatMoney(lineTotal)}
        valueTone={foc ? 'success' : 'default'}
      />
      <Row wrap justify="space-between">
        <QuantityStepper
          label={label}
          value={qty}
          max={pricing.getMaxQuantity(line)}
          warehouse={warehouse}
          onChange={setQuantity}
        />
        {!isNarrow && priceDetails}
        {(canGiveFoc || foc) && (
          <Toggle
            caption="FOC"
            label={`FOC: ${label}`}
            value={foc}
            onChange={() => updateCart((current) => toggleLineFoc(current, id))}
          />
        )}
      </Row>
      {isNarrow && priceDetails}
      {pricing.isShortOfStock(productId) && (
        <StockNote isOrdered remainingQty={pricing.getRemainingStock(productId)} warehouse={warehouse} />
      )}
      {pricing.isDiscontinued(line) && (
        <Row justify="space-between">
          <Text variant="captionStrong" tone="danger">
            No longer sold
          </Text>
          <LinkButton isInline size="small" title="Remove" onPress={() => setQuantity(0)} />
        </Row>
      )}
    </View>
  );
});

const useStyles = createStyles(({ isNarrow }) => ({
  row: { gap: 6, paddingHorizontal: 16, paddingVertical: 12 },
  price: isNarrow
    ? { flexDirection: 'row', justifyContent: 'space-between' }
    : { flexGrow: 1, alignItems: 'flex-start' },
}));
