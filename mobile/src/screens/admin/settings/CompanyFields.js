import { Card, FieldRow, FormSelectField, FormTextField, Section } from '../../../components/index.js';
import { listTimeZoneOptions } from './timeZoneOptions.js';

export function CompanyFields({ company }) {
  return (
    <Section title="Company" description="These details go on invoices, receipts and statements.">
      <Card>
        <FormTextField name="name" label="Company name" />
        <FormTextField name="address" label="Address" multiline />
        <FieldRow>
          <FormTextField name="phone" label="Phone" inputMode="tel" />
          <FormTextField name="taxId" label="Tax ID" autoCapitalize="characters" autoCorrect={false} />
        </FieldRow>
        <FormSelectField
          name="timeZone"
          label="Time zone"
          hint="It decides which day a document belongs to."
          options={listTimeZoneOptions(company.timeZone)}
        />
      </Card>
    </Section>
  );
}
