import { formatCount, OTP_CODE_LENGTH } from '@roadtill/core';
import { useEffect, useRef } from 'react';
import { ActivityIndicator } from 'react-native';
import { Banner, LinkButton, Row, Stack, Text, TextField } from '../../components/index.js';
import { useName } from '../../hooks/index.js';
import { useTheme } from '../../theme/index.js';
import { CodeInput } from './CodeInput.js';
import { formatTimeLeft } from './useServerTime.js';

function ClosedRequestBanner({ step, request }) {
  const managerName = useName('users', request.decidedBy);
  if (step === 'expired')
    return <Banner tone="attention" icon="time" title="The code has expired" message="Make a new request." />;
  const cause = request.attemptsLeft === 0 ? 'The code was wrong three times.' : `${managerName} said no.`;
  return <Banner tone="danger" title="Request denied" message={`${cause} You can make a new request.`} />;
}

export function RequestStep({ flow: { step, request, note, setNote } }) {
  return (
    <>
      {request && <ClosedRequestBanner step={step} request={request} />}
      <TextField
        label="Note for the Manager (optional)"
        hint={`A Manager who agrees gives you a ${OTP_CODE_LENGTH}-digit code.`}
        value={note}
        onChange={setNote}
      />
    </>
  );
}

export function WaitingStep() {
  const { colors } = useTheme();
  return (
    <Row gap={14}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Stack gap={2} flex={1}>
        <Text variant="strong" aria-live="polite">
          Waiting for a Manager
        </Text>
        <Text variant="caption">Every Manager has been told. You can close this and come back.</Text>
      </Stack>
    </Row>
  );
}

export function CodeStep({ flow: { request, time, code, setCode, errorMessage, sendRequest }, onSubmit }) {
  const managerName = useName('users', request.decidedBy);
  const inputRef = useRef(null);
  const { attemptsLeft, expiresAt } = request;
  useEffect(() => {
    inputRef.current.focus();
  }, [attemptsLeft]);

  return (
    <>
      <CodeInput
        ref={inputRef}
        value={code}
        onChange={setCode}
        onSubmit={onSubmit}
        hasError={Boolean(errorMessage) && !code}
      />
      <Row justify="space-between">
        <Text variant="small" tone="secondary">
          Expires in {formatTimeLeft(expiresAt, time)}
        </Text>
        <Text variant="small" tone={attemptsLeft === 1 ? 'danger' : 'secondary'}>
          {formatCount(attemptsLeft, 'try', 'tries')} left
        </Text>
      </Row>
      <Row gap={12}>
        <Stack flex={1}>
          <Text variant="caption">Check your e-mail, or ask {managerName}.</Text>
        </Stack>
        <LinkButton title="Ask again" onPress={sendRequest} />
      </Row>
    </>
  );
}

export function ApprovedStep() {
  return <Banner tone="success" message="The code was accepted." />;
}
