import { listReportMeasures } from '@roadtill/core';
import { View } from 'react-native';
import { Card, Divider, KeyValueList, Stat } from '../../components/index.js';
import { useFormatters } from '../../store/index.js';
import { createStyles, useTheme } from '../../theme/index.js';

export function ReportTotals({ report, totals }) {
  const styles = useStyles();
  const { isWide } = useTheme();
  const { formatMoney } = useFormatters();
  const measures = listReportMeasures(report);
  const toStat = ({ key, label }) => ({ label, value: formatMoney(totals[key]) });
  const mainStat = toStat(measures.find(({ key }) => key === report.mainMeasure));
  const otherStats = measures.filter(({ key }) => key !== report.mainMeasure).map(toStat);

  if (!isWide) {
    return (
      <Card>
        <Stat variant="figure" {...mainStat} />
        <Divider />
        <KeyValueList rows={otherStats} />
      </Card>
    );
  }
  return (
    <Card style={styles.wideCard}>
      <Stat variant="figure" {...mainStat} style={styles.mainStat} />
      <View style={styles.otherStats}>
        {otherStats.map((stat) => (
          <Stat key={stat.label} {...stat} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  wideCard: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', paddingHorizontal: 20 },
  mainStat: { flexGrow: 1, paddingRight: 20 },
  otherStats: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: 28, rowGap: 12 },
}));
