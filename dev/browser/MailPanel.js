import { useQuery } from '@tanstack/react-query';
import { MAILBOX_PATH } from './constants.js';

const POLL_INTERVAL_MS = 2000;

function MessageText({ text }) {
  // The capturing group puts each URL at an odd index.
  const parts = text.split(/(https?:\/\/\S+)/);
  return (
    <pre>
      {parts.map((part, index) =>
        index % 2 === 1 ? (
          <a key={index} href={part}>
            {part}
          </a>
        ) : (
          part
        ),
      )}
    </pre>
  );
}

export function MailPanel() {
  const { data: messages = [] } = useQuery({
    queryKey: [MAILBOX_PATH],
    queryFn: async () => (await fetch(MAILBOX_PATH)).json(),
    refetchInterval: POLL_INTERVAL_MS,
    networkMode: 'always',
  });

  if (messages.length === 0) return <p>No mail yet. Codes, invitations and password resets arrive here.</p>;
  return messages.toReversed().map(({ id, to, subject, text }) => (
    <article key={id}>
      <strong>{subject}</strong>
      <small>To {to}</small>
      <MessageText text={text} />
    </article>
  ));
}
