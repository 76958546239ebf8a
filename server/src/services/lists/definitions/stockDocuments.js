import { STOCK_DOCUMENT_LABELS, STOCK_DOCUMENT_LIST } from '@roadtill/core';
import {
  CREATED_COLUMN,
  DATE_COLUMN,
  FLAGS_COLUMN,
  TMP_NUMBER_COLUMN,
  WAREHOUSE_COLUMN,
} from '../../exports/commonColumns.js';
import { USER_COLUMN } from '../../stock/exportColumns.js';

export const definition = {
  list: STOCK_DOCUMENT_LIST,
  columns: [
    { title: 'Document', sql: 'number' },
    DATE_COLUMN,
    { title: 'Type', sql: 'kind', labels: STOCK_DOCUMENT_LABELS },
    WAREHOUSE_COLUMN,
    { title: 'To warehouse', sql: 'to_warehouse_id', lookup: 'warehouseName' },
    { title: 'Lines', sql: 'json_array_length(lines)', type: 'number' },
    USER_COLUMN,
    { title: 'Note', sql: 'note' },
    FLAGS_COLUMN,
    TMP_NUMBER_COLUMN,
    CREATED_COLUMN,
  ],
};
