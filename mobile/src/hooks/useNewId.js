import { useState } from 'react';
import { useServices } from '../store/index.js';

/** Returns one UUID for the life of an editor, so saving twice cannot create two records. */
export function useNewId() {
  const services = useServices();
  const [id] = useState(() => services.createId());
  return id;
}
