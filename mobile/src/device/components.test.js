import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import NativeMapView, { Marker } from 'react-native-maps';
import { AppProviders } from '../AppProviders.js';
import { createPhoneServices } from './createPhoneServices.js';
import { DatePicker } from './DatePicker.js';
import { DocumentPreview } from './DocumentPreview.js';
import { MapView } from './MapView.js';
import { MAP_LOAD_TIMEOUT_MS } from './useMapLoadTimeout.js';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('./network.js');
jest.useFakeTimers();

const renderWithProviders = (element) => render(element, { wrapper: AppProviders });

describe('DatePicker', () => {
  /** Presses the field, and returns the props of the platform's picker. */
  async function openPicker(props) {
    renderWithProviders(<DatePicker label="From" {...props} />);
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'From' })));
    await act(() => jest.runOnlyPendingTimersAsync());
    return Platform.OS === 'ios'
      ? screen.UNSAFE_getByType(DateTimePicker).props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  }

  test('reports the local calendar date that the user chose', async () => {
    const onChange = jest.fn();
    const { onValueChange } = await openPicker({ value: '2027-03-01', onChange });

    act(() => onValueChange({}, new Date(2027, 2, 31, 23, 30)));
    if (Platform.OS === 'ios') await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Done' })));

    expect(onChange.mock.calls).toEqual([['2027-03-31']]);
  });

  test('opens an empty field on a date within its range', async () => {
    const { value } = await openPicker({ value: null, maximumDate: '2020-05-04' });

    expect(value).toEqual(new Date(2020, 4, 4));
  });
});

test('DocumentPreview runs no scripts and loads nothing but its own HTML', () => {
  render(<DocumentPreview title="Invoice" html="<p>Total</p>" />);

  const { javaScriptEnabled, onShouldStartLoadWithRequest } = screen.getByLabelText('Invoice').props;
  expect(javaScriptEnabled).toBe(false);
  expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
});

describe('MapView', () => {
  const pins = [
    { id: 'a', lat: 10, lng: 20, label: '1', color: 'green' },
    { id: 'b', lat: 12, lng: 24, label: '2', color: 'green' },
  ];
  const getNativeMap = () => screen.UNSAFE_getByType(NativeMapView);

  test('centres Google’s map on its pins', () => {
    renderWithProviders(<MapView pins={pins} />);

    expect(getNativeMap().props).toMatchObject({ provider: 'google', initialRegion: { latitude: 11, longitude: 22 } });
  });

  test('keeps the user’s zoom when pins are reordered', () => {
    renderWithProviders(<MapView pins={pins} />);
    fireEvent(getNativeMap(), 'mapReady');
    const animateToRegion = jest.spyOn(getNativeMap().instance, 'animateToRegion');

    screen.rerender(<MapView pins={[pins[1], pins[0]]} />);

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  test('reports a press on a pin as that pin only', () => {
    const handlers = { onPinPress: jest.fn(), onMapPress: jest.fn() };
    renderWithProviders(<MapView pins={pins} {...handlers} />);

    fireEvent.press(screen.UNSAFE_getAllByType(Marker)[1]);
    fireEvent.press(getNativeMap(), { nativeEvent: { action: 'marker-press' } });

    expect(handlers.onPinPress).toHaveBeenCalledWith('b');
    expect(handlers.onMapPress).not.toHaveBeenCalled();
  });

  test.each([
    { hasTiles: false, expectedErrorCount: 1 },
    { hasTiles: true, expectedErrorCount: 0 },
  ])('reports $expectedErrorCount timeouts when hasTiles is $hasTiles', ({ hasTiles, expectedErrorCount }) => {
    const onError = jest.fn();
    renderWithProviders(<MapView pins={pins} onError={onError} />);

    if (hasTiles) fireEvent(getNativeMap(), 'mapLoaded');
    act(() => jest.advanceTimersByTime(MAP_LOAD_TIMEOUT_MS));

    expect(onError).toHaveBeenCalledTimes(expectedErrorCount);
  });

  test('is handed to the app only on the platform that has a key', () => {
    Constants.expoConfig = { scheme: 'roadtill', extra: { hasGoogleMapsKey: { ios: true, android: false } } };

    expect(createPhoneServices().components.MapView).toBe(Platform.OS === 'ios' ? MapView : null);
  });
});
