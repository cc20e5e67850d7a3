import MailCheck from 'lucide-react-native/icons/mail-check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { useAdapters } from '@/hooks/useContainer';
import type { SignInForm } from '@/hooks/useSignInForm';
import { SPACING, TEXT_STYLES } from '@/theme';

interface CodeStepProps {
  form: SignInForm;
  email: string;
  onFieldLayout(event: LayoutChangeEvent): void;
}

export function CodeStep({ form, email, onFieldLayout }: CodeStepProps) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { resendSeconds } = form;
  const sentMessage = t(form.isCodeResent ? 'account.code.resent' : 'account.code.sent', { email });

  useEffect(() => system.announceMessage(sentMessage), [sentMessage, system]);

  return (
    <>
      <View style={styles.introduction}>
        <IconTile icon={MailCheck} size={64} />
        <Text role="heading" variant="heading" isCentered>
          {t('account.code.title')}
        </Text>
        <Text color="textSecondary" isCentered style={styles.message}>
          {sentMessage}
        </Text>
      </View>
      <Card onLayout={onFieldLayout}>
        <TextField
          autoFocus
          label={t('account.code.label')}
          hint={t('account.code.validity')}
          inputMode="numeric"
          autoComplete="one-time-code"
          maxFontSizeMultiplier={1.3}
          value={form.code}
          error={form.errorMessage}
          style={styles.code}
          onChangeText={form.changeCode}
          onSubmitEditing={form.submitCode}
        />
        <Text variant="secondary">{t('account.code.junkHint')}</Text>
      </Card>
      <View>
        <Button
          variant="plain"
          label={
            resendSeconds > 0 && form.canSend
              ? t('account.code.resendIn', { seconds: resendSeconds })
              : t('account.code.resend')
          }
          isBusy={form.activity === 'sending'}
          disabled={resendSeconds > 0 || !form.canSend}
          onPress={form.sendCode}
        />
        <Button variant="plain" label={t('account.code.changeEmail')} onPress={form.returnToEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.gap, paddingHorizontal: SPACING.titleInset, paddingVertical: 12 },
  message: { maxWidth: '100%' },
  code: {
    fontFamily: TEXT_STYLES.display.fontFamily,
    fontSize: TEXT_STYLES.display.fontSize,
    letterSpacing: 10,
    textAlign: 'center',
  },
});
