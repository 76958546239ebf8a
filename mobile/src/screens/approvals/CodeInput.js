import { extractOtpDigits, normalizeDigits, OTP_CODE_LENGTH } from '@roadtill/core';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { CodeBoxes } from './CodeBoxes.js';

const WHOLE_CODE_PATTERN = new RegExp(`\\b\\d{${OTP_CODE_LENGTH}}\\b`);

// Pasted text can hold other numbers, such as "10 minutes", so a whole code in it wins over its first digits.
function parseCode(text) {
  return normalizeDigits(text).match(WHOLE_CODE_PATTERN)?.[0] ?? extractOtpDigits(text).slice(0, OTP_CODE_LENGTH);
}

/** Six boxes drawn over one text input, so that typing, deleting, pasting and autofill work as in any field. */
export function CodeInput({ value, onChange, onSubmit, hasError, ref }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <TextInput
        ref={ref}
        aria-label="Code"
        aria-invalid={hasError}
        value={value}
        onChangeText={(text) => onChange(parseCode(text))}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
      <CodeBoxes
        code={value}
        hasError={hasError}
        activeIndex={isFocused ? Math.min(value.length, OTP_CODE_LENGTH - 1) : undefined}
      />
    </View>
  );
}

// The boxes cover the input. It is not made transparent, because iOS sends no touches to a transparent view.
const styles = StyleSheet.create({
  input: { position: 'absolute', width: '100%', height: '100%', fontSize: 16, outlineWidth: 0, outlineStyle: 'solid' },
});
