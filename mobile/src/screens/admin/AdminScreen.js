import { FEATURES, formatCount, ROLES } from '@roadtill/core';
import { Columns, joinDetails, ListCard, ListRow, Screen, Section } from '../../components/index.js';
import { useCompany, useFormatters, useRecords } from '../../store/index.js';
import { LatestChanges } from './LatestChanges.js';
import { SetupChecklist } from './SetupChecklist.js';

export function AdminScreen({ navigation }) {
  const company = useCompany();
  const { formatPercent } = useFormatters();
  const activeUserCount = useRecords('users').filter(({ active }) => active).length;
  const warehouses = useRecords('warehouses');
  const journals = useRecords('journals');
  const vanCount = warehouses.filter(({ type }) => type === 'van').length;
  const cashCount = journals.filter(({ kind }) => kind === 'cash').length;
  const restrictedCount = FEATURES.filter((feature) => company.featureRoles[feature].length < ROLES.length).length;
  const renderRow = (screen, icon, title, subtitle) => (
    <ListRow icon={icon} title={title} subtitle={subtitle} onPress={() => navigation.navigate(screen)} />
  );

  return (
    <Screen width="full">
      <Columns>
        {!company.hasInvoices && <SetupChecklist />}
        <>
          <Section title="People">
            <ListCard>
              {renderRow('Users', 'people', 'Users', `${activeUserCount} active`)}
              {renderRow(
                'Features',
                'toggle',
                'Feature access',
                restrictedCount > 0
                  ? `${formatCount(restrictedCount, 'feature')} restricted`
                  : 'Everything is on for every role',
              )}
            </ListCard>
          </Section>
          <Section title="Stock and money">
            <ListCard>
              {renderRow(
                'Warehouses',
                'cube',
                'Warehouses',
                joinDetails(formatCount(vanCount, 'van'), `${warehouses.length - vanCount} main`),
              )}
              {renderRow(
                'Journals',
                'cash',
                'Journals',
                joinDetails(`${cashCount} cash`, `${journals.length - cashCount} bank`),
              )}
            </ListCard>
          </Section>
          <Section title="Company">
            <ListCard>
              {renderRow(
                'Settings',
                'options',
                'Settings',
                joinDetails(
                  company.currency,
                  `Tax ${formatPercent(company.taxRate)}`,
                  `Geofence ${company.geofenceEnabled ? 'on' : 'off'}`,
                ),
              )}
              {renderRow('Activity', 'time', 'Activity log', 'Who changed what, and when')}
            </ListCard>
          </Section>
        </>
        {company.hasInvoices && <LatestChanges />}
      </Columns>
    </Screen>
  );
}
