import { STOCK_DOCUMENT_LABELS } from '@roadtill/core';
import { StatusPill } from '../../components/index.js';

const TONES_BY_KIND = { receipt: 'success', transfer: 'info', count: 'neutral', writeOff: 'attention' };

export function StockKindPill({ kind }) {
  return <StatusPill label={STOCK_DOCUMENT_LABELS[kind]} tone={TONES_BY_KIND[kind]} />;
}
