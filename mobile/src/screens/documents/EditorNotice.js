import { Banner } from '../../components/index.js';

/** Says why a payment or return editor opened already filled in. */
export function EditorNotice({ fixOperation, isRestored }) {
  if (fixOperation?.error) {
    return <Banner tone="attention" title="The office refused this" message={fixOperation.error.message} />;
  }
  return isRestored ? <Banner icon="time" message="You started this earlier. It has not been recorded yet." /> : null;
}
