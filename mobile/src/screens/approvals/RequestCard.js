import { OTP_ACTION_LABELS } from '@roadtill/core';
import { useState } from 'react';
import { Avatar, Banner, Button, ButtonRow, Card, LinkButton, Row, Stack, Text } from '../../components/index.js';
import { useDialogs, useName } from '../../hooks/index.js';
import { useFormatters, useSyncStatus } from '../../store/index.js';
import { IssuedCode } from './IssuedCode.js';
import { RequestFacts } from './RequestFacts.js';
import { formatTimeLeft } from './useServerTime.js';

/** An open request. The code that this Manager issues is kept only in the card's state. */
export function RequestCard({ request, time, postOtp, style }) {
  const { id, action, amount, note, createdAt, expiresAt } = request;
  const { formatMoney, formatDateTime } = useFormatters();
  const { confirm } = useDialogs();
  const { isOnline } = useSyncStatus();
  const requesterName = useName('users', request.requesterId);
  const managerName = useName('users', request.decidedBy);
  const [issueReply, setIssueReply] = useState(null);
  // A pull can show the request as issued while the reply with the code still waits for the mail server.
  const [isIssuing, setIsIssuing] = useState(false);

  async function issueCode() {
    setIsIssuing(true);
    try {
      setIssueReply(await postOtp('/otp/issue', { id }));
    } finally {
      setIsIssuing(false);
    }
  }

  async function denyRequest() {
    const message = `${requesterName} is told at once, and can ask again.`;
    if (await confirm({ title: 'Deny this request?', message, confirmTitle: 'Deny', isDestructive: true }))
      await postOtp('/otp/deny', { id });
  }

  return (
    <Card style={style}>
      <Row gap={12}>
        <Avatar name={requesterName} />
        <Stack gap={0} flex={1}>
          <Text variant="strong">{requesterName}</Text>
          <Text variant="caption">{formatDateTime(createdAt)}</Text>
        </Stack>
      </Row>
      <Stack gap={0}>
        <Text variant="label" tone="secondary">
          {OTP_ACTION_LABELS[action]}
        </Text>
        <Text variant="figure">{amount === null ? 'Any amount' : formatMoney(amount)}</Text>
      </Stack>
      <RequestFacts request={request} />
      {note ? <Banner tone="neutral" icon="chatbubble-ellipses" message={note} /> : null}
      {issueReply && <IssuedCode code={issueReply.code} isMailed={issueReply.isMailed} requesterName={requesterName} />}
      {request.state === 'pending' || isIssuing ? (
        <ButtonRow>
          <Button kind="dangerOutline" title="Deny" disabled={!isOnline} onPress={denyRequest} />
          <Button title="Issue code" disabled={!isOnline} onPress={issueCode} />
        </ButtonRow>
      ) : (
        <Row gap={12}>
          <Stack gap={0} flex={1}>
            <Text variant="label">Expires in {formatTimeLeft(expiresAt, time)}</Text>
            <Text variant="caption">Issued by {managerName}</Text>
          </Stack>
          <LinkButton tone="danger" title="Deny instead" onPress={denyRequest} />
        </Row>
      )}
    </Card>
  );
}
