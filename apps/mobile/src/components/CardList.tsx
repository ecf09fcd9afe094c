import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/theme';

/** FlashList would otherwise hold its place when a row is added on top, and hide the new row. */
const FROM_THE_TOP = { disabled: true };

/** A long list with the screen's margins, which ends clear of a floating button. */
export function CardList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }
): ReactNode {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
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
