import { formatCount, getRoute, getRouteProgress } from '@roadtill/core';
import { useState } from 'react';
import { Banner, Button, EmptyState, getErrorMessage, OptionRow, Sheet } from '../../components/index.js';
import { useName, useToast } from '../../hooks/index.js';
import { useClient, useRecordView } from '../../store/index.js';
import { useReps } from './useReps.js';

const countRemainingStops = (route) => formatCount(getRouteProgress(route).remainingCount, 'stop');

export function HandOverSheet({ route, onResolve }) {
  const { repId, date } = route;
  const client = useClient();
  const toast = useToast();
  const records = useRecordView();
  const repName = useName('users', repId);
  const otherReps = useReps().filter(({ id }) => id !== repId);
  const [toRep, setToRep] = useState();
  const [error, setError] = useState();

  async function handOver() {
    await client.commit([{ type: 'route.handOver', payload: { repId, date, toRepId: toRep.id } }]);
    toast.showSuccess(`Handed over to ${toRep.displayName}`);
    onResolve();
  }

  const footer = (
    <>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button
        title={`Hand over ${countRemainingStops(route)}`}
        disabled={!toRep}
        onPress={() => handOver().catch(setError)}
      />
    </>
  );
  return (
    <Sheet
      title="Hand over the route"
      subtitle={`${repName} keeps the visits already made.`}
      isPadded={false}
      footer={footer}
      onClose={() => onResolve()}
    >
      {otherReps.map((rep) => (
        <OptionRow
          key={rep.id}
          title={rep.displayName}
          subtitle={`${countRemainingStops(getRoute(records, rep.id, date))} of their own to go`}
          isSelected={rep.id === toRep?.id}
          onPress={() => setToRep(rep)}
        />
      ))}
      {otherReps.length === 0 && <EmptyState icon="people" tone="neutral" title="There is no other active rep" />}
    </Sheet>
  );
}
