import { REPORTS } from '@roadtill/core';
import { Screen } from '../../components/index.js';
import { ExportButton, useDateRangeParams } from '../../lists/index.js';
import { ExportsPanel } from './ExportsPanel.js';
import { ReportList } from './ReportList.js';
import { REPORT_TABS, ReportToolbar } from './ReportToolbar.js';

export function ReportsScreen({ route: { params = {} } }) {
  const [range, setRange] = useDateRangeParams('thisMonth');
  const { value: name } = REPORT_TABS.find(({ value }) => value === params.report) ?? REPORT_TABS[0];
  const { groupings = [], hasPeriod = true } = REPORTS[name] ?? {};
  const groupBy = groupings.includes(params.groupBy) ? params.groupBy : groupings[0];
  const query = { groupBy, ...(hasPeriod && { from: range.from, to: range.to }) };

  const toolbar = (
    <ReportToolbar
      name={name}
      groupings={groupings}
      groupBy={groupBy}
      range={hasPeriod && range}
      onRangeChange={setRange}
    />
  );

  if (name === 'exports') {
    return (
      <Screen width="full">
        {toolbar}
        <ExportsPanel from={range.from} to={range.to} />
      </Screen>
    );
  }
  return (
    <Screen scroll={false} actions={<ExportButton name={name} params={query} />}>
      <ReportList name={name} query={query} toolbar={toolbar} />
    </Screen>
  );
}
