import { PAPERS } from '@roadtill/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../store/index.js';

const STORAGE_KEY = 'documentPaper';
const DEFAULT_PAPER = 'a4';

/** Returns `[paper, setPaper]` with a key of PAPERS. The device remembers it, because it follows from the printer. */
export function usePaper() {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const { data } = useQuery({ queryKey: [STORAGE_KEY], queryFn: () => storage.get(STORAGE_KEY), staleTime: 'static' });

  function setPaper(paper) {
    queryClient.setQueryData([STORAGE_KEY], paper);
    // With full storage the choice still holds for this session.
    storage.set(STORAGE_KEY, paper).catch(() => {});
  }

  return [data in PAPERS ? data : DEFAULT_PAPER, setPaper];
}
