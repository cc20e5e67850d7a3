import { useRouter } from 'expo-router';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/common/Button';

export function QuickLogButton(buttonProps: Partial<ButtonProps>) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Button
      label={t('common.quickLog')}
      icon={Zap}
      isCompact
      onPress={() => router.navigate('/quick-log')}
      {...buttonProps}
    />
  );
}
