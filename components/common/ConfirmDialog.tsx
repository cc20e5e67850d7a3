import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useTheme';
import { RADII, SPACING } from '@/theme';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { t } = useTranslation();
  const backgroundColor = useColors().surface;
  return (
    <Overlay label={props.title} isVisible={props.isVisible} position="center" onClose={props.onCancel}>
      <View style={[styles.dialog, { backgroundColor }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading" isCentered>
            {props.title}
          </Text>
          <Text color="textSecondary" isCentered style={styles.message}>
            {props.message}
          </Text>
          <Button
            label={props.confirmLabel}
            variant={props.isDestructive ? 'destructive' : 'primary'}
            isBusy={props.isBusy}
            onPress={props.onConfirm}
          />
          <Button label={props.cancelLabel ?? t('common.cancel')} variant="plain" onPress={props.onCancel} />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '88%', maxWidth: 360, maxHeight: '85%', borderRadius: RADII.sheet },
  content: { gap: SPACING.gap, padding: 20, paddingTop: 24, paddingBottom: 12 },
  message: { marginBottom: 12 },
});
