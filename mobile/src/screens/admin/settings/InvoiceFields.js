import { CURRENCIES, multiplyDecimals } from '@roadtill/core';
import {
  Card,
  FieldRow,
  FormNumberField,
  FormSelectField,
  FormTextField,
  NumberField,
  Section,
  useFormField,
} from '../../../components/index.js';

const PERCENT_DECIMALS = 4;
const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({ value: code, label: `${name} (${code})` }));

const scaleNumber = (value, factor, decimals) =>
  Number.isFinite(value) ? multiplyDecimals(value, factor, decimals) : value;

// The form holds the rate as a fraction, and the field shows it as a percentage.
function TaxRateField() {
  const { value, onChange, ...field } = useFormField('taxRate');
  return (
    <NumberField
      {...field}
      label="Tax rate"
      hint="Added to taxable products. Signed orders keep their rate."
      suffix="%"
      maxDecimals={PERCENT_DECIMALS}
      value={scaleNumber(value, 100, PERCENT_DECIMALS)}
      onChange={(percent) => onChange(scaleNumber(percent, 0.01, PERCENT_DECIMALS + 2))}
    />
  );
}

export function InvoiceFields({ company: { hasDocuments, hasInvoices } }) {
  return (
    <Section title="Money and invoices">
      <Card>
        <FormSelectField
          name="currency"
          label="Currency"
          hint="Fixed once a document exists."
          options={CURRENCY_OPTIONS}
          disabled={hasDocuments}
        />
        <TaxRateField />
        <FieldRow>
          <FormTextField name="invoicePrefix" label="Invoice prefix" autoCapitalize="characters" autoCorrect={false} />
          <FormNumberField
            name="firstInvoiceNumber"
            label="First number"
            hint="Fixed once used."
            maxDecimals={0}
            disabled={hasInvoices}
          />
        </FieldRow>
      </Card>
    </Section>
  );
}
