import { formatCount } from '@roadtill/core';
import { Banner } from '../../components/index.js';
import { useSessionState } from '../../store/index.js';
import { OfflineNotice } from './OfflineNotice.js';

/** Says why the user was signed out, whose work is still on this device, and that signing in needs a connection. */
export function SignInNotices() {
  const { signedOutReason, waitingQueues } = useSessionState();
  return (
    <>
      {signedOutReason ? <Banner message={signedOutReason} /> : null}
      {waitingQueues.map(({ displayName, email, count }) => (
        <Banner
          key={email}
          tone="attention"
          icon="cloud-upload"
          title={`${formatCount(count, 'item')} from ${displayName} waiting to sync`}
          message={`Nothing is lost. Sign in as ${email} to send ${count === 1 ? 'it' : 'them'}.`}
        />
      ))}
      <OfflineNotice activity="Signing in" />
    </>
  );
}
