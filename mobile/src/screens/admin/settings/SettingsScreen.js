import { companySettingsSchema, pickChangedFields } from '@roadtill/core';
import { useState } from 'react';
import { Columns, FormScreen, useAppForm } from '../../../components/index.js';
import { useToast } from '../../../hooks/index.js';
import { useClient, useCompany } from '../../../store/index.js';
import { CompanyFields } from './CompanyFields.js';
import { InvoiceFields } from './InvoiceFields.js';
import { SellingFields } from './SellingFields.js';

export function SettingsScreen({ navigation }) {
  const client = useClient();
  const toast = useToast();
  const company = useCompany();
  // Only what changed since the form opened is sent, so another Admin's edit meanwhile is kept.
  const [initialValues] = useState(company);
  const form = useAppForm({
    schema: companySettingsSchema,
    defaultValues: initialValues,
    async onSubmit(values) {
      const payload = pickChangedFields(initialValues, values);
      if (Object.keys(payload).length > 0) await client.commit([{ type: 'company.update', payload }]);
      toast.showSuccess('Settings saved');
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} width="full" submitTitle="Save settings">
      <Columns>
        <>
          <CompanyFields company={company} />
          <InvoiceFields company={company} />
        </>
        <SellingFields control={form.control} />
      </Columns>
    </FormScreen>
  );
}
