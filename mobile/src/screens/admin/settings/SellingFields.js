import { getCurrencyDecimals, OTP_ACTION_LABELS, OTP_ACTIONS } from '@roadtill/core';
import { useWatch } from 'react-hook-form';
import {
  Card,
  FormMoneyField,
  FormNumberField,
  FormSwitchRow,
  Section,
  SwitchRow,
  useFormField,
} from '../../../components/index.js';

function ProtectedActionSwitches() {
  const { value: protectedActions, onChange } = useFormField('otpActions');
  const setProtection = (action, isOn) =>
    onChange(OTP_ACTIONS.filter((other) => (other === action ? isOn : protectedActions.includes(other))));
  return OTP_ACTIONS.map((action) => (
    <SwitchRow
      key={action}
      isPadded={false}
      label={OTP_ACTION_LABELS[action]}
      value={protectedActions.includes(action)}
      onChange={(isOn) => setProtection(action, isOn)}
    />
  ));
}

export function SellingFields({ control }) {
  const [currency, otpActions, geofenceEnabled] = useWatch({
    control,
    name: ['currency', 'otpActions', 'geofenceEnabled'],
  });
  // The amounts follow the currency chosen in this form, which may not be saved yet.
  const decimals = getCurrencyDecimals(currency);
  const currencyProps = { suffix: currency, minDecimals: decimals, maxDecimals: decimals };

  return (
    <>
      <Section title="Manager’s codes" description="A rep needs a one-time code from a Manager to:">
        <Card>
          <ProtectedActionSwitches />
          {otpActions.includes('largeReturn') && (
            <FormMoneyField
              name="returnThreshold"
              label="A return is large above"
              hint="All returns against one invoice count together, with tax."
              {...currencyProps}
            />
          )}
        </Card>
      </Section>
      <Section title="Selling">
        <Card>
          <FormSwitchRow
            name="geofenceEnabled"
            label="Geofence"
            description="Reps sell, collect and take returns only near the customer’s pin."
            isPadded={false}
          />
          {geofenceEnabled && <FormNumberField name="geofenceRadiusM" label="Radius" suffix="metres" maxDecimals={0} />}
          <FormSwitchRow
            name="allowNegativeStock"
            label="Allow negative stock"
            description="Warn, but still sell, when the van shows too little."
            isPadded={false}
          />
          <FormMoneyField
            name="newCustomerCreditLimit"
            label="Credit limit for new customers"
            hint="The most that a rep can give a customer they add."
            {...currencyProps}
          />
        </Card>
      </Section>
    </>
  );
}
