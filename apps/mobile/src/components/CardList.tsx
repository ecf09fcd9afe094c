import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/theme';

/** FlashList would otherwise hold its place when a row is added on top, and hide the new row. */
const FROM_THE_TOP = { disabled: true };

/** About two rows beyond the screen. Each one more is drawn before the list can answer a tap. */
const DRAW_DISTANCE = 250;

type Props<Item> = FlashListProps<Item> &
  Readonly<{
    /** What its rows were chosen by. When that changes, the list goes back to its top. */
    selection?: string;
  }>;

/** A long list with the screen's margins, which ends clear of a floating button. */
export function CardList<Item>({ selection, ...props }: Props<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToTop();
  }, [selection]);

  return (
    <FlashList
      ref={list}
      keyboardShouldPersistTaps="handled"
      drawDistance={DRAW_DISTANCE}
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={FROM_THE_TOP}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Gap}
      {...props}
    />
  );
}

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.l, paddingTop: SPACE.s, paddingBottom: 100 },
  gap: { height: SPACE.s },
});
