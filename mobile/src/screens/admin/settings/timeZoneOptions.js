import { rawTimeZones } from '@vvo/tzdb';

// Hermes has no Intl.supportedValuesOf, so the zones come from a package.
const TIME_ZONE_OPTIONS = [
  { value: 'UTC', label: 'UTC', description: 'Coordinated Universal Time' },
  ...rawTimeZones.map(({ name, countryName, mainCities, alternativeName }) => ({
    value: name,
    label: `${name.split('/').at(-1).replaceAll('_', ' ')}, ${countryName}`,
    description: [alternativeName, mainCities.join(', ')].filter(Boolean).join(' · '),
  })),
];

/** Returns the choices for a time zone, including `currentZone` when it is an alias that the list leaves out. */
export function listTimeZoneOptions(currentZone) {
  if (TIME_ZONE_OPTIONS.some(({ value }) => value === currentZone)) return TIME_ZONE_OPTIONS;
  return [{ value: currentZone, label: currentZone }, ...TIME_ZONE_OPTIONS];
}
