import { formatCount } from '@roadtill/core';
import { Avatar, ListCard, ListRow, Row, Section } from '../../components/index.js';
import { useScreenLink } from '../../hooks/index.js';
import { useRecordView } from '../../store/index.js';
import { createStyles, useTheme } from '../../theme/index.js';

const DECISIONS = [
  {
    screen: 'Approvals',
    collection: 'otpRequests',
    isWaiting: ({ state }) => state === 'pending',
    icon: 'shield-checkmark',
    noun: 'code request',
    hint: 'To issue or deny',
  },
  {
    screen: 'Review',
    collection: 'reviewItems',
    isWaiting: ({ state }) => state === 'open',
    icon: 'flag',
    noun: 'item',
    hint: 'To review',
  },
  {
    screen: 'DayCloses',
    params: { state: 'submitted' },
    collection: 'dayCloses',
    isWaiting: ({ state }) => state === 'submitted',
    icon: 'moon',
    noun: 'day close',
    hint: 'To accept',
  },
  {
    screen: 'Cases',
    params: { state: 'open' },
    collection: 'cases',
    isWaiting: ({ status }) => status === 'open',
    icon: 'chatbubble-ellipses',
    noun: 'open case',
    hint: 'To follow up',
  },
];

export function DecisionsSection() {
  const styles = useStyles();
  const { isWide } = useTheme();
  const records = useRecordView();
  const linkTo = useScreenLink();

  const rows = DECISIONS.flatMap(({ screen, params, collection, isWaiting, icon, noun, hint }) => {
    const count = records.list(collection).filter(isWaiting).length;
    const openScreen = linkTo(screen, params);
    if (count === 0 || !openScreen) return [];
    return (
      <ListRow
        key={screen}
        leading={<Avatar icon={icon} tone="attention" />}
        title={formatCount(count, noun)}
        subtitle={hint}
        onPress={openScreen}
      />
    );
  });

  return (
    <Section title="Needs a decision">
      {isWide && rows.length > 0 ? (
        <Row wrap gap={12} align="stretch">
          {rows.map((row) => (
            <ListCard key={row.key} style={styles.card}>
              {row}
            </ListCard>
          ))}
        </Row>
      ) : (
        <ListCard>
          {rows.length > 0 ? rows : <ListRow icon="checkmark-circle" title="Nothing is waiting for you" />}
        </ListCard>
      )}
    </Section>
  );
}

const useStyles = createStyles(({ isExtraWide }) => ({
  card: { flexGrow: 1, flexBasis: isExtraWide ? '20%' : '40%' },
}));
