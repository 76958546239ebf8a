import { GROUPING_LABELS, REPORTS } from '@roadtill/core';
import { DateRangeFilter, FilterBar, Screen, SelectField } from '../../components/index.js';
import { ExportButton, useDateRangeParams } from '../../lists/index.js';
import { ExportsPanel } from './ExportsPanel.js';
import { ReportList } from './ReportList.js';

const TABS = [
  ...Object.entries(REPORTS).map(([value, { label }]) => ({ value, label })),
  { value: 'exports', label: 'Exports' },
];

const toGroupingOption = (value) => ({ value, label: `By ${GROUPING_LABELS[value].toLowerCase()}` });

export function ReportsScreen({ navigation, route: { params = {} } }) {
  const [range, setRange] = useDateRangeParams('thisMonth');
  const { value: name } = TABS.find(({ value }) => value === params.report) ?? TABS[0];
  const { groupings = [], hasPeriod = true } = REPORTS[name] ?? {};
  const groupBy = groupings.includes(params.groupBy) ? params.groupBy : groupings[0];
  const query = { groupBy, ...(hasPeriod && { from: range.from, to: range.to }) };

  const toolbar = (
    <FilterBar
      pills={{
        label: 'Report',
        options: TABS,
        value: name,
        onChange: (report) => navigation.setParams({ report, groupBy: undefined }),
      }}
    >
      {groupings.length > 1 && (
        <SelectField
          label="Group"
          isLabelHidden
          size="small"
          icon="layers"
          options={groupings.map(toGroupingOption)}
          value={groupBy}
          onChange={(value) => navigation.setParams({ groupBy: value })}
        />
      )}
      {hasPeriod && <DateRangeFilter value={range} onChange={setRange} />}
    </FilterBar>
  );

  if (name === 'exports') {
    return (
      <Screen width="full" hasBell>
        {toolbar}
        <ExportsPanel from={range.from} to={range.to} />
      </Screen>
    );
  }
  return (
    <Screen scroll={false} hasBell actions={<ExportButton name={name} params={query} />}>
      <ReportList name={name} query={query} toolbar={toolbar} />
    </Screen>
  );
}
