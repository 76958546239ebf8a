import {
  dayCloseFieldsSchema,
  describeCashDifference,
  filterIssuedNumbers,
  formatCount,
  splitCountLines,
} from '@roadtill/core';
import {
  Banner,
  Button,
  Form,
  FormError,
  FormTextField,
  KeyValueList,
  Sheet,
  useAppForm,
} from '../../components/index.js';
import { useToast } from '../../hooks/index.js';
import { useClient, useFormatters } from '../../store/index.js';
import { getCashTone } from './DayClosePills.js';

const schema = dayCloseFieldsSchema.pick({ note: true });

export function AcceptSheet({ dayClose, onClose }) {
  const { id, number, expectedCash, countLines } = dayClose;
  const client = useClient();
  const toast = useToast();
  const { formatMoney } = useFormatters();
  const failedCount = filterIssuedNumbers(dayClose, 'failed').length;
  const differenceCount = splitCountLines(countLines).differingLines.length;
  const form = useAppForm({
    schema,
    defaultValues: { note: '' },
    async onSubmit({ note }) {
      await client.commit([{ type: 'dayClose.accept', payload: { id, expectedCash, note } }]);
      onClose();
      toast.showSuccess('Day close accepted');
    },
  });

  return (
    <Sheet
      title={`Accept ${number}?`}
      subtitle="Its figures become final."
      onClose={onClose}
      footer={<Button title="Accept day close" onPress={form.submit} />}
    >
      <KeyValueList
        rows={[
          { label: 'Cash', value: describeCashDifference(dayClose, formatMoney), tone: getCashTone(dayClose) },
          countLines.length > 0 && {
            label: 'Van count',
            value: differenceCount > 0 ? `Posts ${formatCount(differenceCount, 'difference')}` : 'No differences',
          },
        ]}
      />
      {failedCount > 0 && (
        <Banner
          tone="attention"
          message={`These figures leave out ${formatCount(failedCount, 'failed document')}. Anything posted later goes on the next close.`}
        />
      )}
      <Form form={form}>
        <FormTextField name="note" label="Note to the rep (optional)" />
        <FormError />
      </Form>
    </Sheet>
  );
}
