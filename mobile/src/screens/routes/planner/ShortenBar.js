import { getRouteLengthMeters } from '@roadtill/core';
import { dequal } from 'dequal';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Button, Card, Row, Stat, Toggle } from '../../../components/index.js';
import { useToast } from '../../../hooks/index.js';
import { useFormatters } from '../../../store/index.js';
import { shortenRemainingStops } from './shortenRemainingStops.js';

/** Shows the length of `plan`, and shortens it. Undo is offered until the next edit. */
export function ShortenBar({ plan: { stops, customerIds, setCustomerIds } }) {
  const toast = useToast();
  const { formatDistance } = useFormatters();
  const [isRoundTripChosen, setIsRoundTripChosen] = useState(false);
  const [result, setResult] = useState(null);
  // shortenRoute returns to where it starts, which for a started route is not the first stop.
  const hasStarted = stops.some(({ state }) => state !== 'planned');
  const options = { roundTrip: isRoundTripChosen && !hasStarted };
  const meters = getRouteLengthMeters(
    stops.map(({ customer }) => customer),
    options,
  );

  async function shorten() {
    // The search blocks the JavaScript thread, so the button's spinner is drawn first.
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    const customers = shortenRemainingStops(stops, options);
    const shortenedIds = customers.map(({ id }) => id);
    if (dequal(shortenedIds, customerIds)) {
      toast.showInfo('No shorter order was found.');
      return;
    }
    setResult({ shortenedIds, previousIds: customerIds, previousMeters: meters });
    setCustomerIds(shortenedIds);
  }

  if (dequal(result?.shortenedIds, customerIds)) {
    const savedMeters = result.previousMeters - meters;
    const isShorter = savedMeters >= 1;
    return (
      <Banner
        tone="success"
        icon="git-compare"
        title={isShorter ? `${formatDistance(savedMeters)} saved` : 'Stops reordered'}
        message={isShorter && `Shortened from ${formatDistance(result.previousMeters)} to ${formatDistance(meters)}`}
        action={{ title: 'Undo', onPress: () => setCustomerIds(result.previousIds) }}
      />
    );
  }
  return (
    <Card style={styles.card}>
      <Row justify="space-between" wrap>
        <Stat label="Straight line" value={formatDistance(meters)} />
        {!hasStarted && (
          <Toggle
            label="Loop back to the first stop"
            caption="Loop"
            value={isRoundTripChosen}
            onChange={setIsRoundTripChosen}
          />
        )}
        <Button kind="secondary" size="small" title="Shorten" disabled={stops.length < 3} onPress={shorten} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 9, paddingRight: 10 },
});
