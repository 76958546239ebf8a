import { OTP_CODE_LENGTH } from '@roadtill/core';
import { View } from 'react-native';
import { Text } from '../../components/index.js';
import { createStyles } from '../../theme/index.js';

/** Draws each digit of `code` in its own box. It is hidden from screen readers, so its parent must name the code. */
export function CodeBoxes({ code, activeIndex, hasError = false }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.boxes}>
      {Array.from({ length: OTP_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.box, hasError && styles.invalidBox, index === activeIndex && styles.activeBox]}
        >
          <Text variant="figure" maxFontSizeMultiplier={1.3}>
            {code[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, isNarrow, radii, sizes }) => ({
  boxes: { flexDirection: 'row', gap: isNarrow ? 6 : 8, backgroundColor: colors.card, pointerEvents: 'none' },
  box: {
    flex: 1,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
  },
  invalidBox: { borderColor: colors.tones.danger.text },
  activeBox: { borderWidth: 2, borderColor: colors.accent },
}));
