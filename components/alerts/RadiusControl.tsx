import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { useAdapters } from '@/hooks/useContainer';
import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '@/lib/alerts/types';
import { SPACING } from '@/theme';

const STEP_KM = 5;
const PRESET_RADII_KM = [MIN_RADIUS_KM, 25, 50, MAX_RADIUS_KM];

export function RadiusControl({ radiusKm, onChange }: { radiusKm: number; onChange(radiusKm: number): void }) {
  const { t } = useTranslation();
  const { system } = useAdapters();

  function stepRadius(stepKm: number) {
    const newRadiusKm = Math.min(MAX_RADIUS_KM, Math.max(MIN_RADIUS_KM, radiusKm + stepKm));
    onChange(newRadiusKm);
    system.announceMessage(t('alerts.radiusValue', { radiusKm: newRadiusKm }));
  }

  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="name">
          {t('alerts.settings.radius')}
        </Text>
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            label={t('alerts.settings.decreaseRadius')}
            color="primary"
            background="primaryContainer"
            disabled={radiusKm <= MIN_RADIUS_KM}
            onPress={() => stepRadius(-STEP_KM)}
          />
          <Text variant="title" isCentered style={styles.value}>
            {t('alerts.radiusValue', { radiusKm })}
          </Text>
          <IconButton
            icon={Plus}
            label={t('alerts.settings.increaseRadius')}
            color="primary"
            background="primaryContainer"
            disabled={radiusKm >= MAX_RADIUS_KM}
            onPress={() => stepRadius(STEP_KM)}
          />
        </View>
      </View>
      <View role="radiogroup" aria-label={t('alerts.settings.radius')}>
        <ChipGroup>
          {PRESET_RADII_KM.map((presetKm) => (
            <Chip
              key={presetKm}
              role="radio"
              label={t('alerts.radiusValue', { radiusKm: presetKm })}
              isSelected={presetKm === radiusKm}
              style={styles.preset}
              onPress={() => onChange(presetKm)}
            />
          ))}
        </ChipGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.gap,
    marginTop: SPACING.gap,
  },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  value: { minWidth: 88 },
  preset: { flexGrow: 1, justifyContent: 'center' },
});
