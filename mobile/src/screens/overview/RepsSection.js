import { formatCount } from '@roadtill/core';
import {
  Avatar,
  joinDetails,
  ListCard,
  ListRow,
  ProgressBar,
  Row,
  Section,
  Stack,
  Table,
  Text,
  useTableColumns,
} from '../../components/index.js';
import { useScreenLink } from '../../hooks/index.js';
import { useFeature, useFormatters } from '../../store/index.js';
import { createStyles } from '../../theme/index.js';
import { useRepDays } from './useRepDays.js';

function describeProgress({ stopCount, visitedCount, skippedCount }) {
  if (stopCount === 0) return 'No route';
  return joinDetails(
    `${visitedCount} of ${formatCount(stopCount, 'stop')}`,
    skippedCount > 0 && `${skippedCount} skipped`,
  );
}

function RouteProgress({ name, progress }) {
  const styles = useStyles();
  const { stopCount, remainingCount } = progress;
  return (
    <Stack gap={4} style={styles.progress}>
      <Text variant="caption">{describeProgress(progress)}</Text>
      {stopCount > 0 && <ProgressBar label={`Route of ${name}`} value={1 - remainingCount / stopCount} />}
    </Stack>
  );
}

function RepName({ name }) {
  return (
    <Row gap={10} flex={1}>
      <Avatar name={name} size={36} />
      <Stack flex={1}>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
      </Stack>
    </Row>
  );
}

export function RepsSection() {
  const { formatMoney, formatQuantity } = useFormatters();
  const hasRoutes = useFeature('routes');
  const linkTo = useScreenLink();
  const repDays = useRepDays();

  function openRepDay({ id: repId, progress }) {
    const openRoute = progress.stopCount > 0 && linkTo('Route', { repId });
    (openRoute || linkTo('Orders', { repId, dates: 'today' }))?.();
  }

  const columns = [
    { title: 'Rep', flex: 1.8, render: ({ name }) => <RepName name={name} /> },
    hasRoutes && { title: 'Route', flex: 1.5, render: (repDay) => <RouteProgress {...repDay} /> },
    { title: 'Invoices', width: 64, align: 'right', render: ({ invoiceCount }) => formatQuantity(invoiceCount) },
    { title: 'Given free', align: 'right', render: ({ freeValue }) => formatMoney(freeValue) },
    { title: 'Returns', align: 'right', render: ({ returned }) => formatMoney(returned) },
    { title: 'Collected', flex: 1.2, align: 'right', render: ({ collected }) => formatMoney(collected) },
    { title: 'Sold', flex: 1.2, align: 'right', isStrong: true, render: ({ sold }) => formatMoney(sold) },
  ];
  const tableColumns = useTableColumns(columns, repDays);
  if (repDays.length === 0) return null;

  return (
    <Section title="Today by rep">
      {tableColumns ? (
        <Table columns={tableColumns} data={repDays} onRowPress={openRepDay} />
      ) : (
        <ListCard>
          {repDays.map((repDay) => (
            <ListRow
              key={repDay.id}
              title={repDay.name}
              value={formatMoney(repDay.sold)}
              valueCaption={formatCount(repDay.invoiceCount, 'sale')}
              subtitle={`${formatMoney(repDay.collected)} collected`}
              onPress={() => openRepDay(repDay)}
            >
              {hasRoutes && <RouteProgress {...repDay} />}
            </ListRow>
          ))}
        </ListCard>
      )}
    </Section>
  );
}

const useStyles = createStyles(() => ({ progress: { width: '100%', paddingBottom: 4 } }));
