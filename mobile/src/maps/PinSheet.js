import { formatCoordinates } from '@roadtill/core';
import { useState } from 'react';
import { Button, Sheet, Text } from '../components/index.js';
import { usePosition } from '../location/index.js';
import { buildChosenPin, buildCustomerPin } from './pins.js';
import { RouteMap } from './RouteMap.js';
import { useLandmarks } from './useLandmarks.js';

const LANDMARK_COUNT = 5;

export function PinSheet({ initialPoint, onChoose, onClose }) {
  const { position, locate } = usePosition();
  const [point, setPoint] = useState(initialPoint);
  const origin = initialPoint ?? position;
  const { landmarkPins, describeLocation } = useLandmarks(origin, LANDMARK_COUNT);
  const pins = [
    ...landmarkPins,
    origin && buildCustomerPin({ ...origin, id: 'origin', name: '' }),
    point && { ...buildChosenPin(point), isMovable: true },
  ].filter(Boolean);

  function choosePoint() {
    onChoose(point);
    onClose();
  }

  const footer = (
    <>
      <Text variant="caption" numberOfLines={1}>
        {point ? (describeLocation(point) ?? formatCoordinates(point)) : 'No pin yet'}
      </Text>
      <Button title="Use this pin" disabled={!point} onPress={choosePoint} />
    </>
  );
  return (
    <Sheet title="Place the pin" subtitle="Tap where the shop is." scroll={false} footer={footer} onClose={onClose}>
      <RouteMap
        pins={pins}
        position={position}
        emptyMessage="There is nothing to start from yet. Show your position, or paste the coordinates."
        onLocate={locate}
        onMapPress={setPoint}
      />
    </Sheet>
  );
}
