import { Sheet } from '../../components/index.js';
import { SignatureButtons } from './SignatureButtons.js';
import { SignaturePad } from './SignaturePad.js';
import { useSignaturePad } from './useSignaturePad.js';

/** Captures the user's signature over any screen. `await showDialog(SignatureSheet)` tells whether one was saved. */
export function SignatureSheet({ onResolve }) {
  const pad = useSignaturePad();

  async function saveSignature() {
    await pad.save();
    onResolve(true);
  }

  return (
    <Sheet
      title="Your signature"
      subtitle="Sign once. It goes on every order you confirm."
      onClose={() => onResolve(false)}
      footer={<SignatureButtons pad={pad} onSave={saveSignature} />}
    >
      <SignaturePad pad={pad} />
    </Sheet>
  );
}
