import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { formatCount } from '@roadtill/core';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Banner, Button, Screen } from '../../../components/index.js';
import { useDialogs, useToast } from '../../../hooks/index.js';
import { useGeofence } from '../../../location/index.js';
import { useFormatters } from '../../../store/index.js';
import { useTheme } from '../../../theme/index.js';
import { OrderReview } from './OrderReview.js';
import { ProductList } from './ProductList.js';
import { ReviewFooter } from './ReviewFooter.js';
import { useEditBase } from './useEditBase.js';
import { useOrderSubmission } from './useOrderSubmission.js';
import { usePricedOrder } from './usePricedOrder.js';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];
const DISCARD_QUESTION = {
  title: 'Discard what you entered?',
  message: 'These lines have not been saved.',
  confirmTitle: 'Discard',
  cancelTitle: 'Keep editing',
  isDestructive: true,
};

/** Picks products, then reviews the order. An extra-wide window shows both side by side. */
export function CartEditor({ storedCart, orderId, fixOperation, notice }) {
  const { cart, isDirty, isRestored, resetCart, removeStoredCart } = storedCart;
  const navigation = useNavigation();
  const toast = useToast();
  const { confirm } = useDialogs();
  const { isExtraWide } = useTheme();
  const { formatMoney } = useFormatters();

  const editBase = useEditBase({ orderId, fixOperationId: fixOperation?.id });
  const pricedOrder = usePricedOrder({ cart, records: editBase.records, orderId });
  const { pricing, customer, storedOrder, confirmedOrder } = pricedOrder;
  const isFixingSale = fixOperation?.type === 'order.confirm';
  const editor = {
    ...storedCart,
    ...editBase,
    ...pricedOrder,
    canChooseDelivery: !isFixingSale,
    canSaveDraft: !confirmedOrder && !isFixingSale,
  };
  const { geofenceNotice, isBlocked, getVerifiedPosition } = useGeofence(customer, fixOperation?.payload.position);
  const { saveDraft, confirmOrder } = useOrderSubmission(editor, getVerifiedPosition);

  const [firstStep] = useState(cart.lines.length > 0 ? 'review' : 'products');
  const [step, setStep] = useState(firstStep);
  const hasEarlierStep = !isExtraWide && step !== firstStep;
  const hasUnsavedLines = isDirty && cart.lines.length > 0;
  const isSavedRef = useRef(false);

  usePreventRemove(hasEarlierStep || hasUnsavedLines, async ({ data: { action } }) => {
    if (isSavedRef.current) return navigation.dispatch(action);
    if (hasEarlierStep && BACK_ACTION_TYPES.includes(action.type)) return setStep(firstStep);
    if (hasUnsavedLines && !(await confirm(DISCARD_QUESTION))) return;
    await removeStoredCart();
    navigation.dispatch(action);
  });

  async function handleSaveDraft() {
    isSavedRef.current = await saveDraft();
    toast.showSuccess('Draft saved');
    navigation.goBack();
  }

  async function handleConfirm() {
    isSavedRef.current = await confirmOrder();
    if (!isSavedRef.current) return;
    if (!isFixingSale && !(confirmedOrder && cart.deliverLater))
      return navigation.replace('Sold', { orderId: cart.id });
    toast.showSuccess('Order updated');
    navigation.goBack();
  }

  const notices = [
    editBase.refusal && <Banner key="refusal" tone="danger" message={editBase.refusal} />,
    isRestored && (
      <Banner
        key="restored"
        tone="info"
        icon="time"
        message="Picked up where you left off."
        action={{ title: 'Start over', onPress: resetCart }}
      />
    ),
    cart.isRebased && (
      <Banner
        key="rebased"
        tone="attention"
        title="Someone else changed this order"
        message="Their changes are included, except on lines that you changed."
      />
    ),
    !isRestored && notice && <Banner key="notice" {...notice} />,
    geofenceNotice && <View key="geofence">{geofenceNotice}</View>,
  ];
  const title = storedOrder?.number ?? (fixOperation ? 'Fix order' : 'New order');
  const reviewFooter = (
    <ReviewFooter
      editor={editor}
      isBlocked={isBlocked || Boolean(editBase.refusal)}
      onSaveDraft={handleSaveDraft}
      onConfirm={handleConfirm}
    />
  );

  if (isExtraWide) {
    return (
      <Screen title={title} scroll={false} leadingPane={<ProductList editor={editor} />} footer={reviewFooter}>
        <OrderReview editor={editor} notices={notices} />
      </Screen>
    );
  }
  if (step === 'review') {
    return (
      <Screen title={title} scroll={false} footer={reviewFooter}>
        <OrderReview editor={editor} notices={notices} onAddProducts={() => setStep('products')} />
      </Screen>
    );
  }
  const reviewButton = (
    <Button
      title={cart.lines.length > 0 ? `Review ${formatCount(pricing.lines.length, 'line')}` : 'Review order'}
      amount={formatMoney(pricing.total)}
      disabled={isBlocked}
      onPress={() => setStep('review')}
    />
  );
  return (
    <Screen title="Add products" scroll={false} footer={reviewButton}>
      <ProductList editor={editor} header={notices} />
    </Screen>
  );
}
