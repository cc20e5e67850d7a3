import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

interface CardListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list that spaces its items as cards. Its header spans the full width. Item views are recycled. */
export function CardList<Item>({ renderItem, ...listProps }: CardListProps<Item>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...listProps}
      renderItem={(itemInfo) => <View style={styles.item}>{renderItem?.(itemInfo)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.padding },
  item: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
});
