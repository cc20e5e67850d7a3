import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { RadioRow } from '@/components/common/RadioRow';
import { RARITY_ICONS } from '@/components/species/RarityBadge';
import { ALERT_LEVELS, type AlertLevel } from '@/lib/alerts/types';

export function LevelCard({ level, onChange }: { level: AlertLevel; onChange(level: AlertLevel): void }) {
  const { t } = useTranslation();
  return (
    <Card isFlush title={t('alerts.settings.level')}>
      <View role="radiogroup" aria-label={t('alerts.settings.level')}>
        {ALERT_LEVELS.map((option) => (
          <RadioRow
            key={option}
            isChecked={option === level}
            title={t(`alerts.levels.${option}`)}
            subtitle={t(`alerts.levelDescriptions.${option}`)}
            leading={<IconTile icon={RARITY_ICONS[option === 'rare' ? 'rare' : 'unusual']} tone="rarity" />}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Card>
  );
}
