import { buildOrderPayload, buildSaleOperations } from '@roadtill/core';
import { useDialogs } from '../../../hooks/index.js';
import { useClient, useServices, useUser } from '../../../store/index.js';
import { SignatureSheet } from '../../account/index.js';
import { useApproval } from '../../approvals/index.js';
import { commitWithApproval } from '../commitWithApproval.js';
import { CreditLimitSheet } from './CreditLimitSheet.js';
import { SignSheet } from './SignSheet.js';

/** Returns `saveDraft()` and `confirmOrder()`. Each resolves with whether the order was saved. */
export function useOrderSubmission(editor, getVerifiedPosition) {
  const { cart, cartKey, records, pricing, confirmedOrder, creditExcess, canChooseDelivery } = editor;
  const client = useClient();
  const user = useUser();
  const { createId } = useServices();
  const { showDialog } = useDialogs();
  const { requestApproval } = useApproval();
  const commitOptions = { ...editor.commitOptions, discardDraft: cartKey };

  async function saveDraft() {
    await client.commit([{ type: 'order.draft', payload: buildOrderPayload(cart, pricing) }], commitOptions);
    return true;
  }

  async function askForSignature() {
    if (confirmedOrder) return true;
    if (!user.signatureUrl && !(await showDialog(SignatureSheet))) return false;
    return showDialog(SignSheet, { editor });
  }

  async function confirmOrder() {
    const creditChoice = creditExcess > 0 ? await showDialog(CreditLimitSheet, { editor }) : {};
    if (!creditChoice || !(await askForSignature())) return false;
    const location = await getVerifiedPosition();
    if (!location) return false;

    // A fixed sale keeps the invoice that is already queued for it.
    const isInvoiced = canChooseDelivery && !cart.deliverLater;
    return commitWithApproval(requestApproval, (otpRequestId) => {
      const order = { ...buildOrderPayload(cart, pricing), position: location.position, otpRequestId };
      return client.commit(
        buildSaleOperations(order, {
          total: pricing.total,
          isInvoiced,
          payment: creditChoice.payment,
          records,
          createId,
        }),
        commitOptions,
      );
    });
  }

  return { saveDraft, confirmOrder };
}
