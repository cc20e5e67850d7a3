import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

/** One line of explanation inside a card. */
export function Notice({ icon, message }: { icon: IconSource; message: string }) {
  return (
    <View style={styles.notice}>
      <Icon source={icon} size={18} color="textSecondary" />
      <Text variant="secondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10 },
});
