import { EmptyState } from '../../components/index.js';
import { useScreenLink } from '../../hooks/index.js';

export function NoReps() {
  const openAdmin = useScreenLink()('Admin');
  return (
    <EmptyState
      icon="people"
      title="No Sales Reps yet"
      message="A route is planned for a rep. An Admin adds them."
      action={openAdmin && { title: 'Open Admin', onPress: openAdmin }}
    />
  );
}
