import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { SITE_ICONS } from '@/components/places/siteIcons';
import { useFormatters } from '@/hooks/useFormatters';
import type { Site } from '@/lib/catalog/types';
import { joinDetails } from '@/lib/formatting';

/** One site. It opens Site Detail. */
export function SiteRow({ site, distanceKm }: { site: Site; distanceKm: number | null }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDistance } = useFormatters();
  return (
    <Row
      isCard
      title={site.name}
      subtitle={joinDetails(t(`common.placeTypes.${site.type}`), site.municipality)}
      leading={<IconTile icon={SITE_ICONS[site.type]} tone="site" size={46} />}
      value={distanceKm === null ? undefined : formatDistance(distanceKm)}
      hasChevron={distanceKm === null}
      onPress={() => router.navigate(`/sites/${site.id}`)}
    />
  );
}
