import { useNavigation } from '@react-navigation/native';
import { canChangeOrder } from '@roadtill/core';
import { useCanOpen, useDialogs, useScreenLink, useToast } from '../../../hooks/index.js';
import { useClient, useUser } from '../../../store/index.js';
import { useApproval } from '../../approvals/index.js';
import { commitWithApproval } from '../commitWithApproval.js';

const isAvailable = (action) => Boolean(action?.onPress);

/** Returns the order's `mainAction` for the footer and its other `actions`, as Button props. */
export function useOrderActions({ order, invoice, isInvoiceQueued }) {
  const { id: orderId, customerId, state } = order;
  const client = useClient();
  const user = useUser();
  const navigation = useNavigation();
  const linkTo = useScreenLink();
  const toast = useToast();
  const { askReason, confirm } = useDialogs();
  const { requestApproval } = useApproval();
  const canChange = useCanOpen('OrderEditor') && canChangeOrder(user, order);
  const openEditor = (params) => navigation.navigate('OrderEditor', { orderId, ...params });
  const makeReturn =
    invoice && !invoice.isFullyReturned && linkTo('ReturnEditor', { customerId, invoiceId: invoice.id });

  async function cancelOrder() {
    const givenReason = await askReason({
      title: `Cancel ${order.number}`,
      message: state === 'confirmed' ? 'Its goods go back into stock.' : undefined,
      confirmTitle: 'Cancel order',
      isDestructive: true,
      onSubmit: (reason) =>
        commitWithApproval(
          (approval) => requestApproval({ ...approval, note: reason }),
          (otpRequestId) => client.commit([{ type: 'order.cancel', payload: { orderId, reason, otpRequestId } }]),
        ),
    });
    if (givenReason) toast.showSuccess('Order cancelled');
  }

  /** Runs `task` with the queued invoice operation, or explains why it can no longer be withdrawn. */
  async function runIfWithdrawable(task) {
    const { operation, reason } = client.getWithdrawableInvoice(orderId);
    if (operation) return task(operation);
    const buttons = makeReturn ? { confirmTitle: 'Make a return' } : { cancelTitle: null };
    if ((await confirm({ title: 'This sale is final', message: reason, ...buttons })) && makeReturn) makeReturn();
  }

  async function withdrawInvoice(operation) {
    await client.commit([], { withdraw: [operation.id] });
    toast.showSuccess('Held for later delivery');
  }

  if (state === 'draft' || state === 'confirmed') {
    if (!canChange) return { actions: [] };
    return {
      mainAction: {
        title: state === 'draft' ? 'Review and confirm' : 'Deliver',
        onPress: () => openEditor({ mode: 'deliver' }),
      },
      actions: [
        { icon: 'create', title: 'Edit', onPress: () => openEditor() },
        { icon: 'close-circle', title: 'Cancel', onPress: cancelOrder },
      ],
    };
  }
  const isChangeable = canChange && isInvoiceQueued;
  const paymentAction = {
    title: 'Take payment',
    onPress: invoice?.residual > 0 && linkTo('PaymentEditor', { customerId, invoiceId: invoice.id }),
  };
  const actions = [
    invoice && {
      icon: 'share',
      title: 'Share',
      onPress: linkTo('Document', { collection: 'invoices', id: invoice.id }),
    },
    isChangeable && { icon: 'create', title: 'Edit', onPress: () => runIfWithdrawable(() => openEditor()) },
    isChangeable && { icon: 'time', title: 'Deliver later', onPress: () => runIfWithdrawable(withdrawInvoice) },
    { icon: 'return-down-back', title: 'Return', onPress: makeReturn },
    !isChangeable &&
      user.warehouseIds.length > 0 && {
        icon: 'repeat',
        title: 'Repeat',
        onPress: linkTo('OrderEditor', { customerId, repeatOrderId: orderId }),
      },
  ];
  return { mainAction: isAvailable(paymentAction) && paymentAction, actions: actions.filter(isAvailable) };
}
