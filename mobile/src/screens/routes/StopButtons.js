import { useNavigation } from '@react-navigation/native';
import { Button, ButtonRow } from '../../components/index.js';
import { useVisitActions } from './visit/useVisitActions.js';

/** The next step at the stop for `customer`: drive there and check in, or carry on and check out. */
export function StopButtons({ customer, size }) {
  const navigation = useNavigation();
  const { currentVisit, checkInAndOpen, checkOut, getMapsLink } = useVisitActions();
  const openCustomer = () => navigation.navigate('Customer', { customerId: customer.id });
  const openMaps = getMapsLink(customer);

  if (currentVisit?.customerId === customer.id) {
    return (
      <ButtonRow key="checkedIn">
        <Button kind="secondary" size={size} title="Check out" onPress={checkOut} />
        <Button size={size} title="Continue visit" onPress={openCustomer} />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      {openMaps && <Button kind="secondary" size={size} icon="navigate" title="Open in maps" onPress={openMaps} />}
      <Button
        size={size}
        title="Check in"
        label={`Check in at ${customer.name}`}
        onPress={() => checkInAndOpen(customer)}
      />
    </ButtonRow>
  );
}
