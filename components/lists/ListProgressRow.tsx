import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useListName, useListProgress } from '@/hooks/useTickLists';
import { formatProgress, getListId, type ListDefinition } from '@/lib/lists/tickLists';
import { SPACING } from '@/theme';

/** A list's name, "ticked / total" and progress bar. It opens the list. */
export function ListProgressRow({ definition, children }: { definition: ListDefinition; children?: ReactNode }) {
  const router = useRouter();
  const progress = useListProgress(definition);
  return (
    <Touchable style={styles.row} onPress={() => router.navigate(`/lists/${getListId(definition)}`)}>
      <View style={styles.line}>
        <Text variant="name">{useListName(definition)}</Text>
        <Text variant="bodyStrong">{formatProgress(progress)}</Text>
      </View>
      <ProgressBar fraction={progress.ticks.size / progress.speciesIds.length} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.gap, paddingHorizontal: SPACING.padding, paddingVertical: 11 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
});
