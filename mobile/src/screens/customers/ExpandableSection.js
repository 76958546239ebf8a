import { useState } from 'react';
import { LinkButton, ListCard, Section } from '../../components/index.js';

const PAGE_SIZE = 20;

/** A section that starts with the first `initialCount` of `items`. Renders nothing without items. */
export function ExpandableSection({ items, initialCount, renderRow, ...sectionProps }) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  if (items.length === 0) return null;
  const nextCount = Math.min(PAGE_SIZE, items.length - visibleCount);
  return (
    <Section {...sectionProps}>
      <ListCard>
        {items.slice(0, visibleCount).map(renderRow)}
        {nextCount > 0 && (
          <LinkButton title={`Show ${nextCount} more`} onPress={() => setVisibleCount(visibleCount + nextCount)} />
        )}
      </ListCard>
    </Section>
  );
}
