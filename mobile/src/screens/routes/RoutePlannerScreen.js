import { addDaysToDate, formatCount, hasFeature, listRepeatDates, MAX_PLANNING_DAYS } from '@roadtill/core';
import { useState } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';
import {
  Banner,
  Button,
  ButtonRow,
  Card,
  Columns,
  DateField,
  FieldRow,
  Screen,
  SelectField,
} from '../../components/index.js';
import { useDisclosure, useLeaveGuard, useNameLookup, useToast } from '../../hooks/index.js';
import { useClient, useCompany, useFormatters, useToday } from '../../store/index.js';
import { useTheme } from '../../theme/index.js';
import { useDateParam } from './DateStepper.js';
import { NoReps } from './NoReps.js';
import { PlanStopsSection } from './planner/PlanStopsSection.js';
import { RepeatBanner, RepeatSheet } from './planner/RepeatSheet.js';
import { ShortenBar } from './planner/ShortenBar.js';
import { useRoutePlan } from './planner/useRoutePlan.js';
import { StopsMap } from './StopsMap.js';
import { useReps } from './useReps.js';

function PlanWarnings({ rep, plan: { customerIds, publishedIds } }) {
  const company = useCompany();
  const removedCount = publishedIds.filter((id) => !customerIds.includes(id)).length;
  return (
    <>
      {!hasFeature(company, rep, 'routes') && (
        <Banner
          tone="attention"
          message="Routes are turned off for Sales Reps, so they can’t see this. Ask an Admin."
        />
      )}
      {removedCount > 0 && (
        <Banner
          tone="attention"
          message={`This takes ${formatCount(removedCount, 'stop')} off the route that ${rep.displayName} has now.`}
        />
      )}
    </>
  );
}

function RoutePlanner({ navigation, reps, rep }) {
  const client = useClient();
  const toast = useToast();
  const today = useToday();
  const { isExtraWide } = useTheme();
  const { formatWeekdayDate } = useFormatters();
  const getWarehouseName = useNameLookup('warehouses');
  const scrollRef = useAnimatedRef();
  const [dateParam, setDate] = useDateParam();
  const date = dateParam < today ? today : dateParam;
  const maximumDate = addDaysToDate(today, MAX_PLANNING_DAYS);
  const plan = useRoutePlan(rep.id, date);
  const [repeat, setRepeat] = useState(null);
  const repeatSheet = useDisclosure();
  const runUnguarded = useLeaveGuard(plan.isEdited || Boolean(repeat));
  const hasStops = plan.stops.length > 0;
  const isWithdrawal = !hasStops && plan.isEdited;

  async function publish() {
    const repeatDates = repeat ? listRepeatDates(date, repeat) : [];
    await client.commit([
      { type: 'route.publish', payload: { repId: rep.id, date, customerIds: plan.customerIds, repeatDates } },
    ]);
    toast.showSuccess(isWithdrawal ? 'Route withdrawn' : `Route published to ${rep.displayName}`);
    navigation.goBack();
  }

  const repOptions = reps.map(({ id, displayName, warehouseIds }) => ({
    value: id,
    label: displayName,
    description: warehouseIds.map(getWarehouseName).join(', '),
  }));
  const footer = (
    <ButtonRow>
      <Button
        kind="secondary"
        icon="repeat"
        title="Repeat"
        disabled={!hasStops && !isWithdrawal}
        onPress={repeatSheet.open}
      />
      <Button
        kind={isWithdrawal ? 'danger' : 'primary'}
        title={isWithdrawal ? 'Withdraw route' : 'Publish route'}
        disabled={!plan.isEdited && !(hasStops && repeat)}
        onPress={() => runUnguarded(publish)}
      />
    </ButtonRow>
  );

  return (
    <Screen width="full" scrollRef={scrollRef} footer={footer}>
      <Columns>
        <>
          <FieldRow>
            <SelectField
              label="Rep"
              isLabelHidden
              icon="person"
              hasChevron={false}
              options={repOptions}
              value={rep.id}
              onChange={(repId) => navigation.setParams({ repId })}
            />
            <DateField
              label="Date"
              isLabelHidden
              value={date}
              onChange={setDate}
              minimumDate={today}
              maximumDate={maximumDate}
              format={formatWeekdayDate}
            />
          </FieldRow>
          {repeat && <RepeatBanner repId={rep.id} date={date} repeat={repeat} />}
          {(hasStops || isExtraWide) && (
            <Card isPadded={false}>
              <StopsMap
                stops={plan.stops}
                height={isExtraWide ? 440 : 220}
                emptyMessage="Stops with a pin appear here."
              />
            </Card>
          )}
          {hasStops && <ShortenBar plan={plan} />}
          <PlanWarnings rep={rep} plan={plan} />
        </>
        <PlanStopsSection plan={plan} repId={rep.id} date={date} scrollRef={scrollRef} />
      </Columns>
      {repeatSheet.isOpen && (
        <RepeatSheet
          repId={rep.id}
          date={date}
          maximumDate={maximumDate}
          value={repeat}
          onChange={setRepeat}
          onClose={repeatSheet.close}
        />
      )}
    </Screen>
  );
}

export function RoutePlannerScreen({ navigation, route: { params } }) {
  const reps = useReps();
  const rep = reps.find(({ id }) => id === params?.repId) ?? reps[0];
  if (rep) return <RoutePlanner navigation={navigation} reps={reps} rep={rep} />;
  return (
    <Screen>
      <NoReps />
    </Screen>
  );
}
