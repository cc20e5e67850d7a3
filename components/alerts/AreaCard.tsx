import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { LiveText } from '@/components/common/LiveText';
import { Text } from '@/components/common/Text';
import { PlacePickerSheet } from '@/components/places/PlacePickerSheet';
import type { AlertSettingsForm } from '@/hooks/useAlertSettingsForm';
import { useAdapters } from '@/hooks/useContainer';
import { useHomeName } from '@/hooks/useHomeName';
import { SPACING } from '@/theme';

import { AreaMap } from './AreaMap';
import { RadiusControl } from './RadiusControl';

/** The home point and the radius around it. */
export function AreaCard({ form }: { form: AlertSettingsForm }) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { homeStatus, settings } = form;
  const homeName = useHomeName(settings.home);
  const isLocating = homeStatus === 'locating';
  const settingsAction = { label: t('common.openSettings'), onPress: () => void system.openSettings() };

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="name">
          {t('alerts.settings.home')}
        </Text>
        <LiveText variant={homeName && !isLocating ? 'bodyStrong' : 'secondary'}>
          {isLocating ? t('alerts.settings.locating') : (homeName ?? t('alerts.settings.noHome'))}
        </LiveText>
      </View>
      {settings.home && <AreaMap home={settings.home} radiusKm={settings.radiusKm} />}
      {homeStatus !== 'idle' && !isLocating && (
        <Banner
          icon={MapPinOff}
          tone="warning"
          message={t(`alerts.settings.homeProblems.${homeStatus}`)}
          action={homeStatus === 'denied' ? settingsAction : undefined}
        />
      )}
      <View style={styles.actions}>
        <Button
          label={t('alerts.settings.currentLocation')}
          icon={LocateFixed}
          variant="secondary"
          isCompact
          isBusy={isLocating}
          style={styles.action}
          onPress={form.selectCurrentLocation}
        />
        <Button
          label={t('alerts.settings.choosePlace')}
          icon={Search}
          variant="secondary"
          isCompact
          style={styles.action}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      <RadiusControl radiusKm={settings.radiusKm} onChange={(radiusKm) => form.editSettings({ radiusKm })} />
      <PlacePickerSheet
        title={t('alerts.settings.home')}
        isVisible={isPickerOpen}
        onSelect={form.selectPlace}
        onClose={() => setIsPickerOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  action: { flexGrow: 1 },
});
