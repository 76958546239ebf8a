import { createContext, useContext } from 'react';

/** The platform adapters that the entry point hands to `<App services>`. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
