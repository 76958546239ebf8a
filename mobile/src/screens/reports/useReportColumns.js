import { GROUPING_LABELS, listReportMeasures } from '@roadtill/core';
import { useWindowDimensions } from 'react-native';
import { ProgressBar, Stack, TwoLineCell } from '../../components/index.js';
import { useReportFormatters } from './useReportFormatters.js';

const CHARACTER_WIDTH = 9.5;
const MIN_FIGURE_WIDTH = 88;
const CELL_GAP = 16;
// The sidebar, the margins and the narrowest useful name column.
const RESERVED_WIDTH = 500;
const MIN_BAR_WIDTH = 200;

function findRange(rows, key) {
  const values = rows.map((row) => row[key]);
  return [Math.min(0, ...values), Math.max(0, ...values)];
}

/** Returns DataList columns as wide as their figures, or undefined if the window is too narrow for whole figures. */
export function useReportColumns(report, groupBy, rows) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { formatRowName, formatMeasure } = useReportFormatters(groupBy);
  const { mainMeasure } = report;

  const figureColumns = listReportMeasures(report, groupBy).map((measure) => {
    const { key, label } = measure;
    const lengths = findRange(rows, key).map((value) => formatMeasure({ [key]: value }, measure).length);
    return {
      title: label,
      width: Math.max(MIN_FIGURE_WIDTH, Math.max(...lengths) * CHARACTER_WIDTH) * fontScale,
      align: 'right',
      isStrong: key === mainMeasure,
      render: (row) => (row[key] === 0 && key !== mainMeasure ? '—' : formatMeasure(row, measure)),
    };
  });
  const spareWidth = figureColumns.reduce((rest, { width }) => rest - width - CELL_GAP, windowWidth - RESERVED_WIDTH);
  if (spareWidth < 0) return undefined;

  const [, largestValue] = findRange(rows, mainMeasure);
  const renderName = (row) => <TwoLineCell isStrong title={formatRowName(row)} caption={row.code} />;
  const renderBar = (row) => (
    <Stack flex={1}>
      <ProgressBar label={`${formatRowName(row)}, against the largest`} value={row[mainMeasure] / largestValue} />
    </Stack>
  );
  return [
    { title: GROUPING_LABELS[groupBy], flex: 1.5, render: renderName },
    spareWidth >= MIN_BAR_WIDTH && { title: '', render: renderBar },
    ...figureColumns,
  ];
}
