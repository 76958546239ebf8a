import { ListCard, Section, SkeletonList } from '../../components/index.js';
import { ActivityRow } from './ActivityRow.js';
import { useActivityQuery } from './useActivityQuery.js';

const ENTRY_COUNT = 5;

/** The newest changes to users and settings. It is left out while the server cannot be reached. */
export function LatestChanges() {
  const { data: entries, isLoading } = useActivityQuery('setup');
  if (!entries && !isLoading) return null;
  return (
    <Section title="Latest changes">
      {isLoading ? (
        <SkeletonList rowCount={ENTRY_COUNT} />
      ) : (
        <ListCard>
          {entries.slice(0, ENTRY_COUNT).map((entry) => (
            <ActivityRow key={entry.id} entry={entry} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
