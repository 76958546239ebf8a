import { useEffect, useRef, useState } from 'react';

export const MAP_LOAD_TIMEOUT_MS = 10_000;

/**
 * Google's maps have no event for tiles that never arrive, so this calls `onError` after MAP_LOAD_TIMEOUT_MS.
 * Returns the handler for the map's "tiles loaded" event.
 */
export function useMapLoadTimeout({ onLoad, onError }) {
  const [isLoaded, setIsLoaded] = useState(false);
  const onErrorRef = useRef(onError);

  useEffect(() => {
    onErrorRef.current = onError;
  });

  useEffect(() => {
    if (isLoaded) return undefined;
    const reportTimeout = () => onErrorRef.current?.(new Error(`The map did not load in ${MAP_LOAD_TIMEOUT_MS} ms`));
    const timer = setTimeout(reportTimeout, MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  return () => {
    setIsLoaded(true);
    onLoad?.();
  };
}
