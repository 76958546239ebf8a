import { renderHook } from '@testing-library/react-native';
import { useRecords } from '../store/index.js';
import { useSortedRecords } from './useSortedRecords.js';

jest.mock('../store/index.js', () => ({ useRecords: jest.fn() }));

const deli = { id: 'a', name: 'Deli', balance: 0 };
const cafe = { id: 'b', name: 'Café', balance: 0 };

function sortCustomers(customers) {
  useRecords.mockReturnValue(customers);
  return renderHook(() => useSortedRecords('customers')).result.current;
}

beforeEach(() => {
  sortCustomers([deli, cafe]);
});

test('a changed record keeps its position', () => {
  const owingDeli = { ...deli, balance: 5 };
  expect(sortCustomers([owingDeli, cafe])).toEqual([cafe, owingDeli]);
});

test('a renamed record moves', () => {
  const bakery = { ...deli, name: 'bakery' };
  expect(sortCustomers([cafe, bakery])).toEqual([bakery, cafe]);
});

test('a record that replaces another is sorted by its own name', () => {
  const kiosk = { id: 'c', name: 'Kiosk' };
  expect(sortCustomers([kiosk, deli])).toEqual([deli, kiosk]);
});
