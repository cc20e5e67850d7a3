import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { BadgeGroup } from '@/components/common/BadgeGroup';
import { RarityBadge } from '@/components/species/RarityBadge';
import { SpeciesRow } from '@/components/species/SpeciesRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useColors } from '@/hooks/useTheme';
import type { InboxAlert } from '@/lib/alerts/types';
import type { Coordinates } from '@/lib/catalog/types';
import { toCalendarDate } from '@/lib/dates';
import { formatTime, joinDetails } from '@/lib/formatting';
import { getDistanceKm } from '@/lib/geography';
import { findSpecies } from '@/services/catalog';

interface AlertRowProps {
  alert: InboxAlert;
  /** The distance is measured from it. */
  home: Coordinates | null;
  onPress(): void;
}

export function AlertRow({ alert, home, onPress }: AlertRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDistance, formatRelativeDate } = useFormatters();
  const sentAt = new Date(alert.sentAt);
  // Beside the sighting's date, the time of an alert sent on a later day would mislead.
  const timeText = toCalendarDate(sentAt) === alert.observedOn ? ` ${formatTime(sentAt)}` : '';
  return (
    <SpeciesRow
      speciesId={alert.speciesId}
      badges={
        <BadgeGroup>
          <RarityBadge rarityClass={findSpecies(alert.speciesId)?.rarityClass} />
          {!alert.isRead && <Badge label={t('alerts.inbox.unread')} icon={BellRing} tone="primary" />}
        </BadgeGroup>
      }
      subtitle={joinDetails(alert.placeName, formatRelativeDate(alert.observedOn) + timeText)}
      value={home ? formatDistance(getDistanceKm(home, alert)) : undefined}
      style={[styles.row, { borderColor: alert.isRead ? colors.surface : colors.primary }]}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  row: { borderWidth: 1.5 },
});
