import { useNavigation, useRoute } from '@react-navigation/native';
import { createDateRangeSchema } from '@roadtill/core';
import { DATE_PRESETS, getPresetRange } from '../components/inputs/dateRanges.js';
import { useToday } from '../store/index.js';

const rangeSchema = createDateRangeSchema();

function readRange({ dates, from, to }, defaultPreset, today) {
  if (from && to && rangeSchema.safeParse({ from, to }).success) return { preset: 'custom', from, to };
  return getPresetRange(Object.hasOwn(DATE_PRESETS, dates) ? dates : defaultPreset, today);
}

/** Returns `[range, setRange]`, kept in the screen's params: `dates` names a preset, or `from` and `to` are dates. */
export function useDateRangeParams(defaultPreset) {
  const navigation = useNavigation();
  const range = readRange(useRoute().params ?? {}, defaultPreset, useToday());
  const setRange = ({ preset, from, to }) =>
    navigation.setParams(
      preset === 'custom' ? { dates: undefined, from, to } : { dates: preset, from: undefined, to: undefined },
    );
  return [range, setRange];
}
