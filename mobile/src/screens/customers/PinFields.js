import { Field, FieldRow, FormNumberField } from '../../components/index.js';

// Map apps copy coordinates at full floating-point precision.
const COORDINATE_PROPS = { allowNegative: true, maxDecimals: 20, placeholder: 'Optional' };

export function PinFields({ disabled, hint = 'The pin places the shop on routes and in the geofence.' }) {
  return (
    <Field hint={hint}>
      <FieldRow>
        <FormNumberField name="lat" label="Latitude" disabled={disabled} {...COORDINATE_PROPS} />
        <FormNumberField name="lng" label="Longitude" disabled={disabled} {...COORDINATE_PROPS} />
      </FieldRow>
    </Field>
  );
}
