import { joinDetails, Timeline } from '../../components/index.js';
import { useNameLookup } from '../../hooks/index.js';
import { useFormatters } from '../../store/index.js';

const NOTE_APPEARANCE = { title: 'Note', icon: 'chatbubble', tone: 'neutral' };
const STATUS_APPEARANCES = {
  open: { title: 'Reopened', icon: 'refresh', tone: 'attention' },
  in_progress: { title: 'In progress', icon: 'time', tone: 'info' },
  closed: { title: 'Closed' },
};

export function CaseThread({ serviceCase: { openedBy, createdAt, notes, thread } }) {
  const { formatDateTime } = useFormatters();
  const getUserName = useNameLookup('users');
  const describeAuthor = (userId, time) => joinDetails(getUserName(userId), formatDateTime(time));
  const events = [
    { title: 'Logged', icon: 'flag', tone: 'attention', subtitle: describeAuthor(openedBy, createdAt), body: notes },
    ...thread.map(({ userId, at, text, status }) => ({
      ...(STATUS_APPEARANCES[status] ?? NOTE_APPEARANCE),
      subtitle: describeAuthor(userId, at),
      body: text,
    })),
  ];
  return <Timeline events={events} />;
}
