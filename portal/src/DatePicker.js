import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

/** Lays a transparent date input over `children`, the field that the app draws. Dates are YYYY-MM-DD. */
export function DatePicker({ value, onChange, minimumDate, maximumDate, label, children }) {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);

  // The input is uncontrolled, because a half-typed year is out of range and must not be reset.
  useEffect(() => {
    if (inputRef.current.value !== value) inputRef.current.value = value ?? '';
  }, [value, isFocused]);

  function handleChange({ currentTarget: input }) {
    if (input.value && input.validity.valid) onChange(input.value);
  }

  function handleKeyDown(event) {
    if (event.key !== 'Enter') return;
    event.preventDefault();
    event.currentTarget.showPicker();
  }

  return (
    <View>
      <View aria-hidden>{children}</View>
      <div style={isFocused ? { ...styles.overlay, ...styles.focusRing } : styles.overlay}>
        <input
          ref={inputRef}
          type="date"
          aria-label={label}
          min={minimumDate ?? '1900-01-01'}
          max={maximumDate ?? '2999-12-31'}
          onChange={handleChange}
          onClick={(event) => event.currentTarget.showPicker()}
          onKeyDown={handleKeyDown}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </div>
    </View>
  );
}

const styles = {
  overlay: { position: 'absolute', inset: 0, display: 'flex', borderRadius: 12 },
  focusRing: { outline: 'auto' },
  input: { flex: 1, minWidth: 0, opacity: 0, cursor: 'pointer' },
};
