import { Button, ButtonRow } from '../../components/index.js';

export function SignatureButtons({ pad, onSave = pad.save }) {
  return (
    <ButtonRow>
      <Button kind="secondary" title="Clear" disabled={pad.strokes.length === 0} onPress={pad.clear} />
      <Button title="Save signature" disabled={!pad.isSigned} onPress={onSave} />
    </ButtonRow>
  );
}
