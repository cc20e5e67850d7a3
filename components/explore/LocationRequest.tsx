import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { LiveText } from '@/components/common/LiveText';
import { useAdapters } from '@/hooks/useContainer';
import { useExploreArea } from '@/hooks/useExploreArea';

/** The reason for the location permission with the button that asks for it, or the way to undo a refusal. */
export function LocationRequest({ onRequest }: { onRequest(): void }) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { locationStatus, isLocating } = useExploreArea();
  const messageKey = locationStatus === 'denied' || locationStatus === 'unavailable' ? locationStatus : 'reason';
  return (
    <Card style={styles.card}>
      <LiveText>{t(`explore.location.${messageKey}`)}</LiveText>
      {locationStatus === 'denied' ? (
        <Button
          label={t('common.openSettings')}
          icon={Settings}
          variant="secondary"
          onPress={() => void system.openSettings()}
        />
      ) : (
        <Button
          label={t('explore.location.use')}
          icon={LocateFixed}
          isBusy={isLocating || locationStatus === null}
          onPress={onRequest}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
});
