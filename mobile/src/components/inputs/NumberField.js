import { getCurrencyDecimals, QUANTITY_DECIMALS } from '@roadtill/core';
import { useState } from 'react';
import { useCompany } from '../../store/index.js';
import { formatNumberText, parseNumberText } from './numberText.js';
import { TextField } from './TextField.js';

function getInputMode(maxDecimals, allowNegative) {
  // The numeric keypads of iOS have no minus key.
  if (allowNegative) return 'text';
  return maxDecimals > 0 ? 'decimal' : 'numeric';
}

/** `onChange` receives a number, null for blank text, or NaN for text that is not a number, which no schema accepts. */
export function NumberField({
  value,
  onChange,
  onBlur,
  error,
  maxDecimals = QUANTITY_DECIMALS,
  minDecimals = 0,
  allowNegative = false,
  ...fieldProps
}) {
  const [typed, setTyped] = useState(null);
  // The typed text stands until the owner sets a different value.
  const current =
    typed && Object.is(typed.value, value ?? null) ? typed : { text: formatNumberText(value, minDecimals) };

  function handleChange(text) {
    const parsed = parseNumberText(text, { maxDecimals, allowNegative });
    setTyped({ text, ...parsed });
    onChange(parsed.value);
  }

  function handleBlur(event) {
    setTyped(current.error ? { ...current, isFinished: true } : null);
    onBlur?.(event);
  }

  return (
    <TextField
      inputMode={getInputMode(maxDecimals, allowNegative)}
      autoComplete="off"
      selectTextOnFocus
      value={current.text}
      onChange={handleChange}
      onBlur={handleBlur}
      error={error || current.isFinished ? (current.error ?? error) : undefined}
      {...fieldProps}
    />
  );
}

/** A NumberField in the company's currency. */
export function MoneyField(fieldProps) {
  const { currency } = useCompany();
  const decimals = getCurrencyDecimals(currency);
  return <NumberField suffix={currency} minDecimals={decimals} maxDecimals={decimals} {...fieldProps} />;
}
