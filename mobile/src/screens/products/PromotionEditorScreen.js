import { addDaysToDate, promotionSchema } from '@roadtill/core';
import { z } from 'zod';
import {
  Banner,
  bindField,
  FieldRow,
  FormDateField,
  FormNumberField,
  FormScreen,
  FormSwitchRow,
  FormTextField,
  ListCard,
  MissingRecordScreen,
  ProductField,
  useAppForm,
} from '../../components/index.js';
import { useNewId, useToast } from '../../hooks/index.js';
import { useClient, useQueuedOperation, useRecord, useToday } from '../../store/index.js';

const DEFAULT_DURATION_DAYS = 30;

const schema = z.preprocess(
  (values) => ({ ...values, freeProductId: values.freeProductId ?? values.productId }),
  promotionSchema,
);

const BoughtProductField = bindField(({ error, ...fieldProps }) => (
  <ProductField {...fieldProps} error={error && 'Choose a product.'} />
));
// It falls back to the bought product, whose field shows the error for both.
const FreeProductField = bindField((fieldProps) => (
  <ProductField {...fieldProps} placeholder="The same product" error={undefined} />
));

export function PromotionEditorScreen({ navigation, route }) {
  const client = useClient();
  const toast = useToast();
  const today = useToday();
  const newId = useNewId();
  const { promotionId, fixOperationId } = route.params ?? {};
  const failedOperation = useQueuedOperation(fixOperationId);
  const storedPromotion = useRecord('promotions', promotionId);
  const promotion = failedOperation?.payload ?? storedPromotion;

  const form = useAppForm({
    schema,
    defaultValues: promotion
      ? {
          ...promotion,
          freeProductId: promotion.freeProductId === promotion.productId ? null : promotion.freeProductId,
        }
      : {
          id: newId,
          name: '',
          productId: null,
          buyQty: null,
          freeProductId: null,
          freeQty: 1,
          startDate: today,
          endDate: addDaysToDate(today, DEFAULT_DURATION_DAYS),
          active: true,
        },
    async onSubmit(payload) {
      await client.commit([{ type: 'promotion.save', payload }], failedOperation && { replace: [fixOperationId] });
      toast.showSuccess('Promotion saved');
      navigation.goBack();
    },
  });
  if (promotionId && !promotion) return <MissingRecordScreen noun="promotion" />;

  return (
    <FormScreen form={form} title={promotion ? 'Edit promotion' : 'New promotion'} submitTitle="Save promotion">
      {failedOperation?.error && (
        <Banner tone="attention" title="This didn’t sync" message={failedOperation.error.message} />
      )}
      <FormTextField name="name" label="Name" placeholder="Buy 10, get 1 free" autoComplete="off" />
      <BoughtProductField name="productId" label="Product bought" />
      <FreeProductField name="freeProductId" label="Product given free" icon="gift" />
      <FieldRow>
        <FormNumberField name="buyQty" label="For every" suffix="bought" />
        <FormNumberField name="freeQty" label="Give" suffix="free" />
      </FieldRow>
      <FieldRow>
        <FormDateField name="startDate" label="First day" />
        <FormDateField name="endDate" label="Last day" />
      </FieldRow>
      <ListCard>
        <FormSwitchRow name="active" label="Active" description="Turn off to pause it and keep its dates" />
      </ListCard>
    </FormScreen>
  );
}
