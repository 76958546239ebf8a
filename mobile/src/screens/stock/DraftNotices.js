import { Banner } from '../../components/index.js';

/** Says why an editor opened with values in it. `storedDraft` comes from useStoredDraft. */
export function DraftNotices({ storedDraft: { isRestored, resetDraft }, fixOperation }) {
  return (
    <>
      {fixOperation?.error && <Banner tone="danger" message={fixOperation.error.message} />}
      {isRestored && (
        <Banner
          tone="info"
          icon="time"
          message="Picked up where you left off."
          action={{ title: 'Start over', onPress: resetDraft }}
        />
      )}
    </>
  );
}
