import { countImportStatuses, formatCount, isUnappliedImportRow, sumDecimals } from '@roadtill/core';
import { useMemo } from 'react';
import { Banner, Button, getErrorMessage, Screen, StatTiles } from '../../components/index.js';
import { useDialogs } from '../../hooks/index.js';
import { useFormatters, useSyncStatus } from '../../store/index.js';
import { useTheme } from '../../theme/index.js';
import { OfflineNotice } from '../account/index.js';
import { countStatusLabels } from './labels.js';
import { RowList } from './RowList.js';

function summarizeRows(rows) {
  return {
    counts: countImportStatuses(rows),
    labelCounts: countStatusLabels(rows),
    pendingCount: rows.filter(isUnappliedImportRow).length,
    hasStarted: rows.some(({ isApplied }) => isApplied),
    netAmount: sumDecimals(rows, ({ after }) => after?.amount ?? 0),
  };
}

function OutcomeBanner({ counts, pendingCount, hasStarted, error }) {
  if (error || (hasStarted && pendingCount > 0)) {
    const message = [error && getErrorMessage(error), 'You can carry on from here. No row is imported twice.'];
    return (
      <Banner
        tone={error ? 'danger' : 'attention'}
        title={`Stopped with ${formatCount(pendingCount, 'row')} left`}
        message={message.filter(Boolean).join(' ')}
      />
    );
  }
  const advice = counts.refused > 0 && 'Correct the refused rows in the file and import it again.';
  if (hasStarted) return <Banner tone={advice ? 'attention' : 'success'} title="Import finished" message={advice} />;
  if (pendingCount === 0) {
    return (
      <Banner
        tone={advice ? 'attention' : 'info'}
        title="Nothing to import"
        message={advice || 'This file changes nothing.'}
      />
    );
  }
  return (
    <Banner
      title="Nothing is saved yet"
      message={counts.refused > 0 && 'Refused rows are left out. You can import them later.'}
    />
  );
}

/** Shows what the import will do and, once it has run, what it did. */
export function PreviewStep({ kind, title, run, onDone }) {
  const { confirm } = useDialogs();
  const { formatMoney } = useFormatters();
  const { isOnline } = useSyncStatus();
  const { isWide } = useTheme();
  const summary = useMemo(() => summarizeRows(run.rows), [run.rows]);
  const { labelCounts, pendingCount, hasStarted, netAmount } = summary;

  function confirmOpeningBalances() {
    const message = `Customers’ balances change by ${formatMoney(netAmount)} in all. Imported invoices and credits cannot be edited or deleted.`;
    return confirm({ title: 'Import these balances?', message, confirmTitle: 'Import' });
  }

  async function applyImport() {
    if (kind !== 'invoices' || hasStarted || (await confirmOpeningBalances())) await run.apply();
  }

  const statusStats = labelCounts.map(({ status, label, count }) => ({
    label,
    value: count.toLocaleString(),
    tone: status === 'refused' ? 'danger' : undefined,
  }));
  // On a phone the filter pills alone carry the counts, which leaves room for the rows.
  const stats = [
    ...(isWide ? statusStats : []),
    kind === 'invoices' && { label: 'Net amount due', value: formatMoney(netAmount) },
  ];
  const footer =
    pendingCount > 0 ? (
      <Button title={`Import ${formatCount(pendingCount, 'row')}`} disabled={!isOnline} onPress={applyImport} />
    ) : (
      <Button title="Done" onPress={onDone} />
    );

  return (
    <Screen title={title} scroll={false} footer={footer} onBack={hasStarted ? undefined : run.discardPreview}>
      <RowList
        kind={kind}
        rows={run.rows}
        labelCounts={labelCounts}
        header={
          <>
            {pendingCount > 0 && <OfflineNotice activity="Importing" />}
            <OutcomeBanner {...summary} error={run.error} />
            {stats.some(Boolean) && <StatTiles stats={stats} />}
          </>
        }
      />
    </Screen>
  );
}
