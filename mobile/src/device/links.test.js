import { Linking, Platform } from 'react-native';
import { links } from './links.js';

test('openMaps opens the phone’s maps app at the pin, with the label encoded', async () => {
  await links.openMaps({ lat: 51.5, lng: -0.12, label: 'A&B (East)', address: '1 High Street' });

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({ ios: 'maps://?ll=51.5,-0.12&q=A%26B%20(East)', android: 'geo:0,0?q=51.5,-0.12(A%26B%20East)' }),
  );
});

test('openMaps searches for the address when there is no pin', async () => {
  await links.openMaps({ lat: null, lng: null, label: 'Shop', address: '1 High Street #2' });

  const query = 'q=1%20High%20Street%20%232';
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({ ios: `maps://?${query}`, android: `geo:0,0?${query}` }),
  );
});

test.each([
  ['(541) 555-0101', 'tel:5415550101'],
  ['+44 (0)20 7946 0001', 'tel:+442079460001'],
  ['(+44) 20 7946 0001', 'tel:+442079460001'],
  ['٠٥٠ ١٢٣ ٤٥٦٧', 'tel:0501234567'],
  ['555 0101 ext. 12', 'tel:5550101'],
  ['Tel: 555 0101 / 555 0102', 'tel:5550101'],
])('call dials "%s" as %s', async (phone, expectedUrl) => {
  await links.call(phone);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});
