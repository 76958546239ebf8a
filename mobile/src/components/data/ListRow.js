import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme/index.js';
import { Icon } from '../base/Icon.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';

// Characters of title and value that fit on a phone's line beside a status pill.
const MAX_INLINE_LENGTH = 20;
// A longer value would leave no room for the title, so it gets a line of its own.
const MAX_VALUE_LENGTH = 15;
const MAX_NARROW_VALUE_LENGTH = 12;

/** True in a list whose rows all put the status under the value on a phone, whatever their length. */
export const StackedRowsContext = createContext(false);

/**
 * One row of a ListCard or DataList.
 *
 * @param {ReactNode} [props.status] A pill. It moves under `value` when the line is too short for both.
 * @param {ReactNode} [props.trailing] A control of its own, outside the area that `onPress` covers.
 */
export function ListRow({
  title,
  subtitle,
  subtitleLineCount = 3,
  icon,
  leading,
  status,
  value,
  valueTone,
  valueCaption,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !value && !status && !trailing,
  label,
  children,
  ...pressableProps
}) {
  const styles = useStyles();
  const { isNarrow, isWide } = useTheme();
  const hasValue = value !== undefined && value !== null;
  const isInStackedList = useContext(StackedRowsContext);
  const isCrowded = isNarrow || Boolean(leading) || `${title}${value}`.length > MAX_INLINE_LENGTH;
  const isStacked = !isWide && (isInStackedList || isCrowded);
  const isValueBelow =
    !isWide && String(value).length > (isNarrow || leading ? MAX_NARROW_VALUE_LENGTH : MAX_VALUE_LENGTH);
  const mainStyle = [styles.main, trailing && styles.mainBeforeControl];

  const figures =
    status || hasValue ? (
      <View style={[styles.figures, isStacked && styles.stackedFigures, isValueBelow && styles.figuresBelow]}>
        {status}
        {hasValue && (
          <View style={!isValueBelow && styles.value}>
            <Text variant="amount" tone={valueTone}>
              {value}
            </Text>
            {valueCaption ? <Text variant="caption">{valueCaption}</Text> : null}
          </View>
        )}
      </View>
    ) : null;

  const content = (
    <>
      {icon ? <Icon name={icon} tone="accent" /> : leading}
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {children}
        {isValueBelow && figures}
      </View>
      {!isValueBelow && figures}
      {hasChevron && <Icon name="chevron-forward" size={18} tone="secondary" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable aria-label={label} feedback="highlight" onPress={onPress} style={mainStyle} {...pressableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {trailing ? <View style={styles.control}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 11,
    outlineOffset: -2,
  },
  mainBeforeControl: { paddingRight: 8 },
  texts: { flex: 1 },
  figures: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  stackedFigures: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: 2 },
  figuresBelow: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    marginTop: 4,
  },
  value: { alignItems: 'flex-end' },
  control: { flexDirection: 'row', alignItems: 'center', paddingRight: 16, paddingVertical: 10 },
}));
