import { ActionTiles, Columns, ListCard, ListRow, Screen } from '../../components/index.js';
import { useScreenLink } from '../../hooks/index.js';
import { useFeature, useToday, useUser } from '../../store/index.js';
import { useTheme } from '../../theme/index.js';
import { UnfinishedOrderBanner } from '../orders/index.js';
import { useRouteStops } from '../routes/useRouteStops.js';
import { DayTotalsCard } from './DayTotalsCard.js';
import { DeliveriesSection } from './DeliveriesSection.js';
import { TodayRouteSection } from './TodayRouteSection.js';

const QUICK_ACTIONS = [
  { screen: 'OrderEditor', icon: 'cart', title: 'New order' },
  { screen: 'PaymentEditor', icon: 'cash', title: 'Payment' },
  { screen: 'ReturnEditor', icon: 'return-down-back', title: 'Return' },
];

export function TodayScreen() {
  const linkTo = useScreenLink();
  const { isExtraWide } = useTheme();
  const hasRoutes = useFeature('routes');
  const { route, stops } = useRouteStops(useUser().id, useToday());
  const actions = QUICK_ACTIONS.map(({ screen, ...action }) => ({ ...action, onPress: linkTo(screen) }));
  const closeDay = linkTo('DayCloseEditor');

  const remainingWork = (
    <>
      <DeliveriesSection />
      <ListCard>
        {closeDay && (
          <ListRow
            icon="moon"
            title="Close the day"
            subtitle="Count the cash and send it to the office"
            onPress={closeDay}
          />
        )}
      </ListCard>
    </>
  );

  return (
    <Screen width="full">
      <Columns>
        <>
          <UnfinishedOrderBanner />
          <DayTotalsCard stops={hasRoutes ? stops : undefined} />
          <ActionTiles actions={actions.filter(({ onPress }) => onPress)} />
          {isExtraWide && remainingWork}
        </>
        {hasRoutes && <TodayRouteSection route={route} stops={stops} />}
      </Columns>
      {!isExtraWide && remainingWork}
    </Screen>
  );
}
