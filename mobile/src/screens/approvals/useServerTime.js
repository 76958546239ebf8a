import { useLayoutEffect, useState } from 'react';
import { useClient } from '../../store/index.js';

/** Returns the server's ISO time, which a wrong device clock does not affect. It ticks each second until `endTime`. */
export function useServerTime(endTime) {
  const client = useClient();
  const [time, setTime] = useState(() => client.getServerTime());

  useLayoutEffect(() => {
    let timer;
    function updateTime() {
      const now = client.getServerTime();
      setTime(now);
      if (endTime && now < endTime) timer = setTimeout(updateTime, 1000);
    }
    updateTime();
    return () => clearTimeout(timer);
  }, [client, endTime]);

  return time;
}

/** Returns the time from `time` to `expiresAt` as "8:41". */
export function formatTimeLeft(expiresAt, time) {
  const seconds = Math.max(0, Math.floor((Date.parse(expiresAt) - Date.parse(time)) / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
