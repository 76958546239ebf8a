import { hasPin } from '@roadtill/core';
import { useRecords } from '@roadtill/mobile/src/store/index.js';
import { TOWN_CENTER } from '../demo/town.js';
import { GPS_MODE_LABELS } from './gps.js';
import { useSettings } from './settings.js';

export function GpsPanel() {
  const { gpsMode, gpsPosition } = useSettings();
  const customers = useRecords('customers')
    .filter(hasPin)
    .sort((left, right) => left.name.localeCompare(right.name));
  const places = [{ name: 'Town centre', ...TOWN_CENTER }, ...customers];
  const selectedIndex = places.findIndex(({ lat, lng }) => lat === gpsPosition.lat && lng === gpsPosition.lng);

  function handlePlaceChange({ target }) {
    const { lat, lng } = places[target.value];
    useSettings.setState({ gpsPosition: { lat, lng } });
  }

  return (
    <div className="dev-grid">
      <label>
        <small>The phone is at</small>
        <select value={selectedIndex} onChange={handlePlaceChange}>
          {selectedIndex === -1 && <option value={-1}>{`${gpsPosition.lat}, ${gpsPosition.lng}`}</option>}
          {places.map(({ name }, index) => (
            <option key={index} value={index}>
              {name}
            </option>
          ))}
        </select>
      </label>
      <label>
        <small>Signal</small>
        <select value={gpsMode} onChange={({ target }) => useSettings.setState({ gpsMode: target.value })}>
          {Object.entries(GPS_MODE_LABELS).map(([mode, label]) => (
            <option key={mode} value={mode}>
              {label}
            </option>
          ))}
        </select>
      </label>
    </div>
  );
}
