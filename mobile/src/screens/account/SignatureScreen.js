import { Screen, Text } from '../../components/index.js';
import { useLeaveGuard, useToast } from '../../hooks/index.js';
import { SignatureButtons } from './SignatureButtons.js';
import { SignaturePad } from './SignaturePad.js';
import { useSignaturePad } from './useSignaturePad.js';

export function SignatureScreen({ navigation }) {
  const toast = useToast();
  const pad = useSignaturePad();
  const runUnguarded = useLeaveGuard(pad.isSigned, { title: 'Discard this signature?' });

  async function saveSignature() {
    await pad.save();
    toast.showSuccess('Signature saved');
    navigation.goBack();
  }

  return (
    <Screen footer={<SignatureButtons pad={pad} onSave={() => runUnguarded(saveSignature)} />}>
      <Text tone="secondary">Sign on the line. Documents that are already signed keep the signature they have.</Text>
      <SignaturePad pad={pad} />
    </Screen>
  );
}
