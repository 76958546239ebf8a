import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme/index.js';
import { Icon } from '../base/Icon.js';
import { Text } from '../base/Text.js';
import { LinkButton } from '../buttons/LinkButton.js';

const ICONS_BY_TONE = {
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  attention: 'warning',
  danger: 'alert-circle',
};

/** `action` holds LinkButton props, or is falsy. */
export function Banner({ tone = 'info', icon = ICONS_BY_TONE[tone], title, message, action }) {
  const styles = useStyles();
  const { background, text } = useTheme().colors.tones[tone];
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={[styles.banner, { backgroundColor: background }]}>
      <Icon name={icon} color={text} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="label" tone={tone} style={styles.text}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="small" tone={tone} style={styles.text}>
            {message}
          </Text>
        ) : null}
      </View>
      {action ? <LinkButton isInline tone={tone} {...action} /> : null}
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  banner: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12, borderRadius: radii.control },
  texts: { flex: 1 },
  text: { fontSize: 14, lineHeight: 19 },
}));
