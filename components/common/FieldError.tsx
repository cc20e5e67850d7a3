import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/hooks/useContainer';

import { Icon } from './Icon';
import { Text } from './Text';

/** An inline error, announced when it appears. It renders nothing without a `message`. */
export function FieldError({ message }: { message: string | null | undefined }) {
  const { system } = useAdapters();
  useEffect(() => {
    if (message) system.announceMessage(message);
  }, [message, system]);

  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon source={CircleAlert} size={17} color="error" />
      <Text variant="label" color="error">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
