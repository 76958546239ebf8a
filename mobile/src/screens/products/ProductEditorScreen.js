import { PRICE_DECIMALS, productFieldsSchema } from '@roadtill/core';
import {
  Banner,
  FieldRow,
  FormMoneyField,
  FormScreen,
  FormSwitchRow,
  FormTextField,
  ListCard,
  MissingRecordScreen,
  useAppForm,
} from '../../components/index.js';
import { useRecordEditor, useToast } from '../../hooks/index.js';
import { useCompany, useFormatters } from '../../store/index.js';

const getBlankValues = () => ({ name: '', sku: '', uom: '', price: null, taxable: true, active: true });

export function ProductEditorScreen({ navigation, route }) {
  const toast = useToast();
  const { taxRate } = useCompany();
  const { formatPercent } = useFormatters();
  const { productId, fixOperationId } = route.params ?? {};
  const editor = useRecordEditor({
    collection: 'products',
    type: 'product.save',
    recordId: productId,
    fixOperationId,
    getBlankValues,
  });

  const form = useAppForm({
    schema: productFieldsSchema,
    defaultValues: editor.defaultValues,
    async onSubmit(values) {
      await editor.save(values);
      toast.showSuccess('Product saved');
      navigation.goBack();
    },
  });
  if (editor.isMissing) return <MissingRecordScreen noun="product" />;

  return (
    <FormScreen form={form} title={editor.isNew ? 'New product' : 'Edit product'} submitTitle="Save product">
      {editor.failureMessage && <Banner tone="attention" title="This didn’t sync" message={editor.failureMessage} />}
      <FormTextField name="name" label="Name" autoComplete="off" />
      <FieldRow>
        <FormTextField name="sku" label="SKU" autoCapitalize="characters" autoComplete="off" autoCorrect={false} />
        <FormTextField name="uom" label="Unit" placeholder="case, box, kg" autoCapitalize="none" />
      </FieldRow>
      <FormMoneyField
        name="price"
        label="Price"
        maxDecimals={PRICE_DECIMALS}
        hint="Per unit, before tax. Signed orders keep their price."
      />
      <ListCard>
        <FormSwitchRow
          name="taxable"
          label="Taxable"
          description={`The company’s tax rate is ${formatPercent(taxRate)}`}
        />
        <FormSwitchRow name="active" label="For sale" description="Turn off to keep it out of new orders" />
      </ListCard>
    </FormScreen>
  );
}
