import { useIsFocused } from '@react-navigation/native';
import { throttleRefetch } from '../../lists/index.js';
import { useServerQuery } from '../../store/index.js';

// The interval picks up a change that synced while the report was being computed.
const QUERY_OPTIONS = { staleTime: throttleRefetch(0), refetchInterval: 60_000 };

export function useReport(name, query) {
  return useServerQuery(`/reports/${name}`, query, { ...QUERY_OPTIONS, enabled: useIsFocused() });
}
