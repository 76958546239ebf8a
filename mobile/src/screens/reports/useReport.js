import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { throttleRefetch } from '../../lists/index.js';
import { useClient } from '../../store/index.js';

const REPORT_TIMEOUT_MS = 180_000;
// The interval picks up a change that synced while the report was being computed.
const REFETCH_OPTIONS = { staleTime: throttleRefetch(0), refetchInterval: 60_000 };

export function useReport(name, query) {
  const client = useClient();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['report', name, query],
    queryFn: () => client.api.get(`/reports/${name}`, query, { timeoutMs: REPORT_TIMEOUT_MS }),
    enabled: isFocused,
    ...REFETCH_OPTIONS,
  });
}
