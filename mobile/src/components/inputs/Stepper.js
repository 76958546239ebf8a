import { addDecimals, LIMITS, QUANTITY_DECIMALS } from '@roadtill/core';
import { useEffect, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useToast } from '../../hooks/index.js';
import { createStyles } from '../../theme/index.js';
import { Text } from '../base/Text.js';
import { IconButton } from '../buttons/IconButton.js';
import { useReportInputError } from './InputScope.js';
import { formatNumberText, parseNumberText } from './numberText.js';

const DIGIT_WIDTH = 12;
const MIN_VISIBLE_DIGITS = 3;
const MAX_VISIBLE_DIGITS = 8;

function parseQuantity(text, { min, max, maxDecimals, maxMessage }) {
  const { value, error } = parseNumberText(text, { maxDecimals });
  if (error) return { error };
  const quantity = value ?? 0;
  if (quantity > max) return { error: maxMessage ?? `Enter at most ${formatNumberText(max)}.` };
  if (quantity < min) return { error: `Enter at least ${formatNumberText(min)}.` };
  return { quantity };
}

/** Calls the previous render's `onDetach` when the row is unmounted, or recycled for another `itemKey`. */
function useDetachEffect(itemKey, onDetach) {
  const onDetachRef = useRef(onDetach);
  useEffect(() => () => onDetachRef.current(), [itemKey]);
  useEffect(() => {
    onDetachRef.current = onDetach;
  });
}

/**
 * A quantity with − and + and typed input. `onChange` only receives numbers from `min` to `max`; while the text is
 * anything else, the buttons of the screen or sheet refuse to act.
 *
 * @param {string} props.label Names what is counted, such as the product.
 * @param {boolean} [props.isCollapsible] Shows only + while the value is 0.
 */
export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = LIMITS.quantity,
  maxDecimals = QUANTITY_DECIMALS,
  maxMessage,
  isCollapsible = false,
  disabled = false,
}) {
  const styles = useStyles();
  const toast = useToast();
  const inputRef = useRef(null);
  const [typed, setTyped] = useState(null);
  // Typed text is dropped when the owner sets another value, or a list recycles this row for another item.
  const current = typed?.label === label && typed.value === value ? typed : { text: formatNumberText(value) };
  const isCollapsed = isCollapsible && value === 0 && current !== typed;
  const blockingMessage = current.isZeroPending ? 'Check the quantity, then try again.' : current.error;
  useReportInputError(blockingMessage && `${label}: ${blockingMessage}`);

  useDetachEffect(label, () => {
    inputRef.current?.blur();
    if (current.isZeroPending) onChange(0);
    if (current.error)
      toast.showError(`${label}: “${current.text}” was not used. It stays at ${formatNumberText(value)}.`);
  });

  function handleChangeText(text) {
    const { quantity, error } = parseQuantity(text, { min, max, maxDecimals, maxMessage });
    // 0 usually removes the line, and is also how "0.5" starts, so it is reported only when typing ends.
    const isZeroPending = quantity === 0 && value !== 0;
    const nextValue = error || isZeroPending ? value : quantity;
    setTyped({ label, text, error, isZeroPending, value: nextValue });
    if (nextValue !== value) onChange(nextValue);
  }

  function handleBlur() {
    if (current.error) return;
    setTyped(null);
    if (current.isZeroPending) onChange(0);
  }

  function stepBy(delta) {
    setTyped(null);
    onChange(Math.max(min, Math.min(max, addDecimals(value, delta))));
  }

  const digitCount = Math.min(MAX_VISIBLE_DIGITS, Math.max(MIN_VISIBLE_DIGITS, current.text.length));
  return (
    <View style={styles.container}>
      <View style={[styles.box, current.error && styles.invalid]}>
        {!isCollapsed && (
          <>
            <IconButton
              icon="remove"
              size={20}
              label={`Decrease ${label}`}
              disabled={disabled || value <= min}
              onPress={() => stepBy(-1)}
            />
            <TextInput
              ref={inputRef}
              aria-label={`Quantity of ${label}`}
              aria-invalid={Boolean(current.error)}
              inputMode={maxDecimals > 0 ? 'decimal' : 'numeric'}
              enterKeyHint="done"
              selectTextOnFocus
              maxFontSizeMultiplier={1.2}
              editable={!disabled}
              value={current.text}
              onChangeText={handleChangeText}
              onBlur={handleBlur}
              style={[styles.input, { width: digitCount * DIGIT_WIDTH + 8 }]}
            />
          </>
        )}
        <IconButton
          icon="add"
          size={20}
          tone="link"
          label={`Increase ${label}`}
          disabled={disabled || value >= max}
          onPress={() => stepBy(1)}
        />
      </View>
      {current.error && (
        <Text variant="caption" tone="danger" role="alert" style={styles.error}>
          {current.error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, fonts, radii }) => ({
  container: { alignItems: 'flex-start', gap: 4 },
  box: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.tones.danger.text },
  input: {
    padding: 0,
    textAlign: 'center',
    fontFamily: fonts.bold,
    fontSize: 16,
    color: colors.text,
    outlineColor: colors.accent,
  },
  error: { maxWidth: 140 },
}));
