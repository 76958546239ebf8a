import { isManager } from '@roadtill/core';
import { HeaderAction } from '../components/index.js';
import { useUser } from '../store/index.js';
import { useExport } from './useExport.js';

/** A header action that saves a list or report as CSV. Only Managers see it. */
export function ExportButton({ name, params }) {
  const user = useUser();
  const exportCsv = useExport();
  if (!isManager(user)) return null;
  return <HeaderAction icon="download" title="Export" onPress={() => exportCsv(name, params)} />;
}
