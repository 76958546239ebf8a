import { useNavigation } from '@react-navigation/native';
import { hasPin, isGeofenced, LOCATION_NEEDED_MESSAGE } from '@roadtill/core';
import { useCurrentVisit, useDialogs, useToast } from '../../../hooks/index.js';
import { FIX_FAILURE_MESSAGES, getFreshFix } from '../../../location/index.js';
import { useClient, useCompany, useServices, useUser } from '../../../store/index.js';
import { CheckOutSheet } from './CheckOutSheet.js';
import { SkipSheet } from './SkipSheet.js';

// A fix that is not required is worth a shorter wait.
const OPTIONAL_FIX_TIMEOUT_MS = 8000;

export function useVisitActions() {
  const navigation = useNavigation();
  const services = useServices();
  const client = useClient();
  const toast = useToast();
  const { confirm, showDialog } = useDialogs();
  const currentVisit = useCurrentVisit();
  const isFixRequired = isGeofenced(useCompany(), useUser());

  const checkOut = () => showDialog(CheckOutSheet, { visit: currentVisit });
  const skipStop = (customer) => showDialog(SkipSheet, { customer });

  /** Resolves with a result of getFreshFix, or with null if the user gives up on a required fix. */
  async function getCheckInFix() {
    if (!isFixRequired) return getFreshFix(services, OPTIONAL_FIX_TIMEOUT_MS);
    const fix = await getFreshFix(services);
    if (fix.position) return fix;
    const question = {
      title: LOCATION_NEEDED_MESSAGE,
      message: FIX_FAILURE_MESSAGES[fix.failure],
      confirmTitle: 'Retry',
    };
    return (await confirm(question)) ? getCheckInFix() : null;
  }

  /** Resolves with whether the user is now checked in. */
  async function checkIn(customer) {
    if (currentVisit?.customerId === customer.id) return true;
    if (currentVisit && !(await checkOut())) return false;
    const fix = await getCheckInFix();
    if (!fix) return false;
    const payload = { id: services.createId(), customerId: customer.id, position: fix.position };
    await client.commit([{ type: 'visit.checkIn', payload }]);
    if (!fix.position) toast.showInfo('Checked in without a GPS position');
    return true;
  }

  async function checkInAndOpen(customer) {
    // The user may have left this screen during the wait for a fix.
    if ((await checkIn(customer)) && navigation.isFocused())
      navigation.navigate('Customer', { customerId: customer.id });
  }

  /** Returns a handler that opens the phone's maps app, or undefined when `customer` has no pin or address. */
  function getMapsLink(customer) {
    const { lat, lng, name, address } = customer;
    return hasPin(customer) || address ? () => services.links.openMaps({ lat, lng, label: name, address }) : undefined;
  }

  return { currentVisit, checkIn, checkInAndOpen, checkOut, skipStop, getMapsLink };
}
