import BellRing from 'lucide-react-native/icons/bell-ring';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';

const RULES = [
  { key: 'once', icon: BellRing },
  { key: 'lifeList', icon: ListChecks },
  { key: 'devices', icon: Smartphone },
] as const;

export function RulesCard() {
  const { t } = useTranslation();
  return (
    <Card title={t('alerts.rules.title')}>
      {RULES.map(({ key, icon }) => (
        <View key={key} style={styles.rule}>
          <Icon source={icon} size={18} color="textSecondary" />
          <Text variant="secondary">{t(`alerts.rules.${key}`)}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', gap: 10 },
});
