import { formatCoordinates, hasPin, parseCoordinates } from '@roadtill/core';
import { useState } from 'react';
import { Button, ButtonRow, Stack, TextField, useFormField } from '../components/index.js';
import { useDisclosure } from '../hooks/index.js';
import { useLocate } from '../location/index.js';
import { PinPreview } from './PinPreview.js';
import { PinSheet } from './PinSheet.js';

const NO_POINT = { lat: null, lng: null };
// No schema accepts NaN, so unreadable text cannot be saved as "no pin".
const INVALID_POINT = { lat: NaN, lng: NaN };

/** Edits the `lat` and `lng` fields of the surrounding form. */
export function PinField({ disabled, hint = 'Paste coordinates or a link from a maps app.' }) {
  const latField = useFormField('lat');
  const lngField = useFormField('lng');
  const locate = useLocate();
  const sheet = useDisclosure();
  const [typed, setTyped] = useState(null);
  const coordinates = { lat: latField.value, lng: lngField.value };
  const point = hasPin(coordinates) ? coordinates : undefined;
  const formError = latField.error ?? lngField.error;

  function changeText(text) {
    const { point: parsedPoint = INVALID_POINT, error } = text.trim() ? parseCoordinates(text) : { point: NO_POINT };
    setTyped({ text, error });
    latField.onChange(parsedPoint.lat);
    lngField.onChange(parsedPoint.lng);
  }

  const choosePoint = (chosenPoint) => chosenPoint && changeText(formatCoordinates(chosenPoint));

  return (
    <Stack gap={8}>
      <TextField
        ref={latField.ref}
        label="GPS pin"
        icon="location"
        placeholder="Latitude, longitude"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        value={typed?.text ?? (point && formatCoordinates(point))}
        onChange={changeText}
        onBlur={() => setTyped(typed?.error ? { ...typed, isFinished: true } : null)}
        error={formError || typed?.isFinished ? (typed?.error ?? formError) : undefined}
        hint={hint}
        disabled={disabled}
      />
      {!disabled && (
        <ButtonRow>
          <Button
            kind="secondary"
            size="small"
            icon="locate"
            title="My position"
            onPress={async () => choosePoint(await locate())}
          />
          <Button kind="secondary" size="small" icon="map" title="On the map" onPress={sheet.open} />
        </ButtonRow>
      )}
      {point && <PinPreview point={point} />}
      {sheet.isOpen && <PinSheet initialPoint={point} onChoose={choosePoint} onClose={sheet.close} />}
    </Stack>
  );
}
