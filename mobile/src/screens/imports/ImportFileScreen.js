import { isImportKind, isUnappliedImportRow } from '@roadtill/core';
import { useState } from 'react';
import { useLeaveGuard } from '../../hooks/index.js';
import { ColumnsStep } from './ColumnsStep.js';
import { FileStep } from './FileStep.js';
import { KIND_DETAILS } from './labels.js';
import { PreviewStep } from './PreviewStep.js';
import { ProgressStep } from './ProgressStep.js';
import { useFileReading } from './useFileReading.js';
import { useImportRun } from './useImportRun.js';

const LEAVE_QUESTION = {
  title: 'Leave this import?',
  message: 'It is not finished. You can import the same file later, and no row is imported twice.',
  confirmTitle: 'Leave',
  cancelTitle: 'Stay',
};

function ImportSteps({ kind, onDone }) {
  const [warehouseId, setWarehouseId] = useState(null);
  const source = useFileReading(kind);
  const run = useImportRun(kind, warehouseId);
  useLeaveGuard(run.rows ? run.rows.some(isUnappliedImportRow) : Boolean(source.reading), LEAVE_QUESTION);
  const { title } = KIND_DETAILS[kind];

  if (run.progress) return <ProgressStep title={title} progress={run.progress} onStop={run.stop} />;
  if (run.rows) return <PreviewStep kind={kind} title={title} run={run} onDone={onDone} />;
  if (!source.reading) return <FileStep kind={kind} title={title} source={source} />;
  return (
    <ColumnsStep
      kind={kind}
      title={title}
      source={source}
      run={run}
      warehouseId={warehouseId}
      onWarehouseChange={setWarehouseId}
    />
  );
}

export function ImportFileScreen({ navigation, route }) {
  const kind = isImportKind(route.params?.kind) ? route.params.kind : 'customers';
  return <ImportSteps key={kind} kind={kind} onDone={() => navigation.goBack()} />;
}
