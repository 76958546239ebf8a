import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { TOWN_CENTER } from '../demo/town.js';
import { SETTINGS_STORAGE_KEY } from './constants.js';

const DEFAULT_SETTINGS = {
  isAirplaneMode: false,
  gpsMode: 'fix',
  gpsPosition: TOWN_CENTER,
  isDrawerHidden: false,
};

/** The state of the stand-ins. Like a phone's own switches, it survives a reload and applies to every tab. */
export const useSettings = create(persist(() => DEFAULT_SETTINGS, { name: SETTINGS_STORAGE_KEY }));

window.addEventListener('storage', ({ key }) => {
  if (key === SETTINGS_STORAGE_KEY) useSettings.persist.rehydrate();
});
