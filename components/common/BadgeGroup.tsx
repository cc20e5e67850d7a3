import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Keeps a row's badges together when they wrap below its title. */
export function BadgeGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
});
