import { listReportMeasures } from '@roadtill/core';
import { View } from 'react-native';
import { Row, Stat, Text } from '../../components/index.js';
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
      <Row gap={12} align="flex-start">
        <Text variant="strong" numberOfLines={2} style={styles.name}>
          {formatRowName(row)}
        </Text>
        <Text variant="amount">{formatMeasure(row, { key: mainMeasure })}</Text>
      </Row>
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
  name: { flex: 1 },
  measures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 6 },
  measure: { minWidth: isWide ? 96 : 64 },
}));
