import { describeOtpRequest, OTP_CODE_LENGTH } from '@roadtill/core';
import { Banner, Button, ButtonRow, Sheet } from '../../components/index.js';
import { useAsyncPress } from '../../hooks/index.js';
import { useFormatters, useRecordView, useSyncStatus } from '../../store/index.js';
import { OfflineNotice } from '../account/index.js';
import { ApprovedStep, CodeStep, RequestStep, WaitingStep } from './ApprovalSteps.js';
import { useApprovalFlow } from './useApprovalFlow.js';

function getStepView(flow, onResolve) {
  const verify = { title: 'Verify', run: flow.verifyCode };
  const requestAgain = { Step: RequestStep, title: 'New request', run: flow.sendRequest, isReady: true };
  return {
    new: { ...requestAgain, title: 'Ask for a code' },
    pending: { Step: WaitingStep, ...verify, isReady: false },
    issued: { Step: CodeStep, ...verify, isReady: flow.code.length === OTP_CODE_LENGTH },
    used: { Step: ApprovedStep, title: 'Continue', run: () => onResolve(flow.request.id), isReady: true },
    denied: requestAgain,
    expired: requestAgain,
  }[flow.step];
}

/** Takes a rep from asking for a Manager's code to entering it. It ignores the requests in `unusableIds`. */
export function ApprovalSheet({ approval, description, unusableIds, onResolve }) {
  const defaultDescription = `To ${describeOtpRequest(approval, useRecordView(), useFormatters())}`;
  const { isOnline } = useSyncStatus();
  const flow = useApprovalFlow({ approval, unusableIds, onApproved: onResolve });
  const { Step, title, run, isReady } = getStepView(flow, onResolve);
  const canSubmit = isReady && isOnline;
  // Enter and the button share one guard, so a code is never sent twice.
  const { handlePress, isBusy } = useAsyncPress(() => canSubmit && run());
  const close = () => onResolve(null);

  const footer = (
    <>
      {flow.errorMessage ? <Banner tone="danger" message={flow.errorMessage} /> : null}
      <ButtonRow>
        <Button kind="secondary" title="Not now" onPress={close} />
        <Button title={title} disabled={!canSubmit} isBusy={isBusy} onPress={handlePress} />
      </ButtonRow>
    </>
  );

  return (
    <Sheet title="Manager’s code" subtitle={description ?? defaultDescription} onClose={close} footer={footer}>
      <OfflineNotice activity="A Manager’s code" />
      <Step flow={flow} onSubmit={handlePress} />
    </Sheet>
  );
}
