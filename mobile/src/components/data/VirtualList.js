import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { Activity, memo, useDeferredValue, useEffect, useLayoutEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

// FlashList would otherwise hold the scroll position on a row, hiding rows inserted above it.
const NO_SCROLL_ANCHOR = { disabled: true };

// FlashList's default on a phone. Its browser default is twice that, which slows every search keystroke.
const DRAW_DISTANCE = 250;

const getId = (item) => item.id;

// react-native-web calls `onLayout` from a timer. FlashList throws if that handler has an index that no longer exists.
function BrowserCell({ onLayout, ...viewProps }) {
  const latestOnLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    latestOnLayoutRef.current = onLayout;
  });
  return <View {...viewProps} onLayout={(event) => latestOnLayoutRef.current(event)} />;
}

/** A FlashList with the app's defaults. It scrolls to the top when `filterKey` changes. */
export function VirtualList({ filterKey, keyExtractor = getId, ...listProps }) {
  const listRef = useRef(null);
  const previousFilterKeyRef = useRef(filterKey);

  useEffect(() => {
    if (previousFilterKeyRef.current === filterKey) return;
    previousFilterKeyRef.current = filterKey;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  return (
    <FlashList
      ref={listRef}
      CellRendererComponent={Platform.OS === 'web' ? BrowserCell : undefined}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={keyExtractor}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

const FreezableList = memo(
  ({ listProps }) => <VirtualList {...listProps} />,
  (_previousProps, nextProps) => nextProps.isFrozen,
);

/**
 * A VirtualList for a screen. In a browser a covered screen has no layout, so FlashList would measure every row as
 * 0 high and render all of them. While it is covered, the list neither measures nor re-renders.
 */
export function ScreenVirtualList(listProps) {
  const hasLayout = useIsFocused() || Platform.OS !== 'web';
  // FlashList reads past the end of shorter data until its effects have run again, so new props wait one render.
  const hadLayout = useDeferredValue(hasLayout);
  return (
    <Activity mode={hasLayout ? 'visible' : 'hidden'}>
      <FreezableList isFrozen={!hasLayout || !hadLayout} listProps={listProps} />
    </Activity>
  );
}
