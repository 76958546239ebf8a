import { useState } from 'react';
import { LinkButton, Section } from '../../components/index.js';
import { useClient } from '../../store/index.js';
import { FailedItemCard } from './FailedItemCard.js';

const PAGE_SIZE = 10;

export function FailedItems({ items }) {
  const client = useClient();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <Section
      title="Needs you"
      action={items.length > 1 && { title: 'Retry all', onPress: () => client.retry(...items) }}
    >
      {items.slice(0, shownCount).map((item) => (
        <FailedItemCard key={item.key} item={item} />
      ))}
      {items.length > shownCount && (
        <LinkButton title="Show more" onPress={() => setShownCount(shownCount + PAGE_SIZE)} />
      )}
    </Section>
  );
}
