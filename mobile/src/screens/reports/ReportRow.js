import { listReportMeasures } from '@roadtill/core';
import { View } from 'react-native';
import { Stat, TitleLine } from '../../components/index.js';
import { createStyles } from '../../theme/index.js';
import { useReportFormatters } from './useReportFormatters.js';

/** A report's row where there is no room for a table: its main figure, over the others that are not 0. */
export function ReportRow({ report, groupBy, row }) {
  const styles = useStyles();
  const { formatRowName, formatMeasure } = useReportFormatters(groupBy);
  const { mainMeasure } = report;
  const otherMeasures = listReportMeasures(report, groupBy).filter(({ key }) => key !== mainMeasure && row[key] !== 0);
  return (
    <View style={styles.row}>
      <TitleLine title={formatRowName(row)} value={formatMeasure(row, { key: mainMeasure })} />
      <View style={styles.measures}>
        {otherMeasures.map((measure) => (
          <Stat
            key={measure.key}
            variant="small"
            label={measure.label}
            value={formatMeasure(row, measure)}
            style={styles.measure}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ isWide }) => ({
  row: { gap: 6, paddingHorizontal: 16, paddingVertical: 12 },
  measures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 6 },
  measure: { minWidth: isWide ? 96 : 64 },
}));
