export { DocumentListScreen } from './DocumentListScreen.js';
export { ExportButton } from './ExportButton.js';
export { throttleRefetch } from './throttleRefetch.js';
export { useDateRangeParams } from './useDateRangeParams.js';
export { useDocumentList } from './useDocumentList.js';
export { useDocumentTimeFormatter } from './useDocumentTimeFormatter.js';
export { useExport } from './useExport.js';
export { useTodayStats } from './useTodayStats.js';
