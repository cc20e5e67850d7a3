import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { CheckMark } from '@/components/common/CheckMark';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { RARITY_ICONS } from '@/components/species/RarityBadge';
import { ALERT_LEVELS, type AlertLevel } from '@/lib/alerts/types';

export function LevelCard({ level, onChange }: { level: AlertLevel; onChange(level: AlertLevel): void }) {
  const { t } = useTranslation();
  return (
    <Card isFlush title={t('alerts.settings.level')}>
      <View role="radiogroup" aria-label={t('alerts.settings.level')}>
        {ALERT_LEVELS.map((option) => (
          <Row
            key={option}
            role="radio"
            aria-checked={option === level}
            title={t(`alerts.levels.${option}`)}
            titleVariant="bodyStrong"
            subtitle={t(`alerts.levelDescriptions.${option}`)}
            leading={<IconTile icon={RARITY_ICONS[option === 'rare' ? 'rare' : 'unusual']} tone="rarity" />}
            trailing={<CheckMark isChecked={option === level} size={24} />}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Card>
  );
}
