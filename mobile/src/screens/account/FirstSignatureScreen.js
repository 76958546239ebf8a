import { LinkButton, Stack } from '../../components/index.js';
import { useUser } from '../../store/index.js';
import { SignatureButtons } from './SignatureButtons.js';
import { SignaturePad } from './SignaturePad.js';
import { useSignaturePad } from './useSignaturePad.js';
import { useSignOut } from './useSignOut.js';
import { WelcomeScreen } from './WelcomeScreen.js';

export function FirstSignatureScreen() {
  const { displayName } = useUser();
  const pad = useSignaturePad();
  const signOut = useSignOut();
  return (
    <WelcomeScreen
      title="Your signature"
      message={`Welcome, ${displayName}. Sign on the line once, and it goes on every order you confirm.`}
    >
      <SignaturePad pad={pad} />
      <SignatureButtons pad={pad} />
      <Stack align="center">
        <LinkButton title="Sign out" onPress={signOut} />
      </Stack>
    </WelcomeScreen>
  );
}
