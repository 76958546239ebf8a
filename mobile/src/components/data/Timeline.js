import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { Avatar } from '../base/Avatar.js';
import { Text } from '../base/Text.js';
import { Card } from '../layout/Card.js';

/** `events` is `[{ title, subtitle, body, icon, tone, isUpcoming }]`, oldest first. Falsy entries are skipped. */
export function Timeline({ events }) {
  const styles = useStyles();
  const visibleEvents = events.filter(Boolean);
  return (
    <Card style={styles.card}>
      {visibleEvents.map(({ title, subtitle, body, icon, tone = 'success', isUpcoming }, index) => {
        const isLast = index === visibleEvents.length - 1;
        return (
          <View key={index} style={styles.event}>
            <View style={styles.rail}>
              <Avatar
                size={28}
                icon={icon ?? (isUpcoming ? 'ellipse' : 'checkmark')}
                tone={isUpcoming ? 'neutral' : tone}
              />
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.texts, !isLast && styles.spacedTexts]}>
              <Text variant="label" tone={isUpcoming ? 'secondary' : 'default'}>
                {title}
              </Text>
              {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
              {body ? <Text variant="small">{body}</Text> : null}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 0 },
  event: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.border },
  texts: { flex: 1, gap: 2, paddingTop: 4 },
  spacedTexts: { paddingBottom: 16 },
}));
