import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ExpandableRows } from '@/components/common/ExpandableRows';
import { Row } from '@/components/common/Row';
import type { PlaceTotal } from '@/lib/statistics/statistics';

export function TopPlacesCard({ places }: { places: PlaceTotal[] }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Card title={t('stats.topPlaces')} isFlush>
      <ExpandableRows
        items={places}
        initialCount={5}
        renderItem={({ placeName, siteId, speciesCount, observationCount }, index) => (
          <Row
            key={index}
            title={placeName || t('stats.unnamedPlace')}
            titleVariant="bodyStrong"
            subtitle={t('common.observationCount', { count: observationCount })}
            value={t('common.speciesCount', { count: speciesCount })}
            onPress={siteId === null ? undefined : () => router.navigate(`/sites/${siteId}`)}
          />
        )}
      />
    </Card>
  );
}
