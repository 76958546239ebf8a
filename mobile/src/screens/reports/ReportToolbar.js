import { useNavigation } from '@react-navigation/native';
import { GROUPING_LABELS, REPORTS } from '@roadtill/core';
import { DateRangeFilter, FilterBar, FilterPills, Row, SelectField, Stack } from '../../components/index.js';
import { useTheme } from '../../theme/index.js';

export const REPORT_TABS = [
  ...Object.entries(REPORTS).map(([value, { label }]) => ({ value, label })),
  { value: 'exports', label: 'Exports' },
];

const toGroupingOption = (value) => ({ value, label: `By ${GROUPING_LABELS[value].toLowerCase()}` });

/** `range` is falsy for a report that has no period. */
export function ReportToolbar({ name, groupings, groupBy, range, onRangeChange }) {
  const navigation = useNavigation();
  const { isWide } = useTheme();
  const reportChoice = {
    label: 'Report',
    options: REPORT_TABS,
    value: name,
    onChange: (report) => navigation.setParams({ report, groupBy: undefined }),
  };
  const filters = (groupings.length > 1 || range) && (
    <FilterBar>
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
      {range && <DateRangeFilter value={range} onChange={onRangeChange} />}
    </FilterBar>
  );

  return isWide ? (
    <Row gap={12} justify="space-between" wrap>
      <FilterPills {...reportChoice} />
      {filters}
    </Row>
  ) : (
    <Stack gap={8}>
      <SelectField isLabelHidden icon="bar-chart" {...reportChoice} />
      {filters}
    </Stack>
  );
}
