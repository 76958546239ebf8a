import { formatCount, IMPORT_KINDS } from '@roadtill/core';
import { useRef, useState } from 'react';
import {
  Banner,
  Button,
  Columns,
  getErrorMessage,
  LinkButton,
  ListCard,
  ListRow,
  Screen,
  Section,
  Stack,
} from '../../components/index.js';
import { useSortedRecords, useToast } from '../../hooks/index.js';
import { useSyncStatus } from '../../store/index.js';
import { OfflineNotice } from '../account/index.js';
import { WarehouseField } from '../stock/WarehouseField.js';
import { ColumnField } from './ColumnField.js';
import { QuestionSection } from './QuestionSection.js';

export function ColumnsStep({ kind, title, source, run, warehouseId, onWarehouseChange }) {
  const toast = useToast();
  const { isOnline } = useSyncStatus();
  const warehouses = useSortedRecords('warehouses');
  const scrollRef = useRef(null);
  const [showsErrors, setShowsErrors] = useState(false);
  const { columns, mapping, mappingErrors, questions, rowCount } = source.reading;
  const needsWarehouse = kind === 'stock' && !warehouseId;
  const error = source.error ?? run.error;

  async function startPreview() {
    const reading = await source.getCurrentReading();
    if (reading?.rows && !needsWarehouse) {
      await run.preview(reading);
      return;
    }
    setShowsErrors(true);
    const [mappingError] = Object.values(reading?.mappingErrors ?? {});
    if (mappingError) toast.showError(mappingError);
    else scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      title={title}
      width="full"
      scrollRef={scrollRef}
      footer={<Button title="Preview" disabled={!isOnline} isBusy={source.isReading} onPress={startPreview} />}
    >
      <OfflineNotice activity="Importing" />
      {error && isOnline && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Columns>
        <>
          <Section title="File">
            <ListCard>
              <ListRow
                icon="document"
                title={source.fileName}
                subtitle={rowCount > 0 && formatCount(rowCount, 'row')}
                trailing={<LinkButton title="Change" onPress={source.pickFile} />}
              />
            </ListCard>
          </Section>
          {kind === 'stock' && (
            <WarehouseField
              label="Counted in"
              warehouses={warehouses}
              value={warehouseId}
              onChange={onWarehouseChange}
              emptyMessage="An Admin needs to add a warehouse first"
              error={showsErrors && needsWarehouse ? 'Choose the warehouse that was counted.' : undefined}
            />
          )}
          {questions.map((question) => (
            <QuestionSection
              key={question.id}
              question={question}
              showsError={showsErrors}
              onAnswer={source.answerQuestion}
            />
          ))}
        </>
        <>
          {columns.length > 0 && (
            <Section title="Columns" description="Check which column of the file fills each field.">
              <Stack>
                {IMPORT_KINDS[kind].fields.map((field) => (
                  <ColumnField
                    key={field.name}
                    size="small"
                    field={field}
                    columns={columns}
                    value={mapping[field.name]}
                    error={mappingErrors[field.name]}
                    disabled={source.isReading}
                    onChange={(columnIds) => source.chooseColumns(field.name, columnIds)}
                  />
                ))}
              </Stack>
            </Section>
          )}
        </>
      </Columns>
    </Screen>
  );
}
