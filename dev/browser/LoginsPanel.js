import { useClient, useSessionState } from '@roadtill/mobile/src/store/index.js';
import { useMutation } from '@tanstack/react-query';
import { DEMO_PASSWORD, DEMO_USERS } from '../demo/users.js';

export function LoginsPanel({ onClose }) {
  const client = useClient();
  const { status } = useSessionState();
  const signIn = useMutation({
    async mutationFn(email) {
      if (status !== 'signedOut') await client.signOut();
      await client.signIn({ email, password: DEMO_PASSWORD });
    },
    onSuccess: onClose,
    networkMode: 'always',
  });

  return (
    <>
      <div className="dev-grid">
        {Object.values(DEMO_USERS).map(({ email, displayName, description }) => (
          <button key={email} disabled={signIn.isPending} onClick={() => signIn.mutate(email)}>
            <strong>{displayName}</strong>
            <small>{description}</small>
          </button>
        ))}
      </div>
      {signIn.error && <p role="alert">{signIn.error.message}</p>}
    </>
  );
}
