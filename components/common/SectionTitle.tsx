import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { Text } from './Text';

/** A heading between cards. `children` go at the end of its line. */
export function SectionTitle({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={styles.line}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    paddingHorizontal: SPACING.titleInset - SPACING.gutter,
    paddingTop: 12,
    paddingBottom: 2,
  },
});
