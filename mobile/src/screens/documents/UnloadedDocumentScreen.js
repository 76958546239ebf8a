import { ErrorState, MissingRecordScreen, Screen, SkeletonList } from '../../components/index.js';

/** Stands in for a screen whose `query`, a result of useDocument, has no record. */
export function UnloadedDocumentScreen({ noun, query: { isLoading, error, refetch } }) {
  if (!isLoading && (!error || error.status === 404)) return <MissingRecordScreen noun={noun} />;
  return <Screen width="full">{isLoading ? <SkeletonList /> : <ErrorState error={error} onRetry={refetch} />}</Screen>;
}
