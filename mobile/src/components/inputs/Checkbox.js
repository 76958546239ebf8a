import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { Icon } from '../base/Icon.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';

export function CheckMark({ isChecked }) {
  return (
    <Icon
      name={isChecked ? 'checkbox' : 'square'}
      isFilled={isChecked}
      size={24}
      tone={isChecked ? 'link' : 'secondary'}
    />
  );
}

export function Checkbox({ label, isLabelHidden = false, description, value, onChange, disabled }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, isLabelHidden && styles.bare]}
    >
      <CheckMark isChecked={Boolean(value)} />
      {!isLabelHidden && (
        <View style={styles.texts}>
          <Text>{label}</Text>
          {description ? <Text variant="caption">{description}</Text> : null}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  row: { minHeight: sizes.target, minWidth: sizes.target, flexDirection: 'row', alignItems: 'center', gap: 10 },
  bare: { justifyContent: 'center' },
  texts: { flexShrink: 1 },
}));
