import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../theme/index.js';
import { fitColumns } from './fitColumns.js';

// Table.js's spacing, and the width of a digit at its two text sizes.
const EXTRA_WIDE_METRICS = { padding: 42, gap: 16, characterWidth: 9.2 };
const WIDE_METRICS = { padding: 26, gap: 8, characterWidth: 8 };

/** Returns `columns` fitted to a full-width table, or undefined where `data` has to be shown as rows instead. */
export function useTableColumns(columns, data) {
  const { isWide, isExtraWide, sizes } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  if (!isWide || !columns) return undefined;
  const visibleColumns = columns.filter(Boolean);
  const { padding, gap, characterWidth } = isExtraWide ? EXTRA_WIDE_METRICS : WIDE_METRICS;
  const availableWidth = width - sizes.sidebar - 2 * sizes.gutter - padding - gap * (visibleColumns.length - 1);
  return fitColumns(visibleColumns, data, { availableWidth, characterWidth: characterWidth * fontScale });
}
