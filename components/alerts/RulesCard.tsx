import BellRing from 'lucide-react-native/icons/bell-ring';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';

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
        <Notice key={key} icon={icon} message={t(`alerts.rules.${key}`)} />
      ))}
    </Card>
  );
}
