import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useAdapters } from '@/hooks/useContainer';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { joinDetails } from '@/lib/formatting';
import { getLicenseUrl } from '@/lib/recordings/credits';
import { listRecordistsByLicense } from '@/lib/recordings/recordists';
import { getRecordingSources } from '@/services/guideContent';

/** A null licence means that the publisher states none that we have verified. */
const DATA_SOURCES = [
  { key: 'names', publisher: 'BirdLife Sverige', license: null },
  { key: 'taxonomy', publisher: 'SLU Artdatabanken', license: 'CC0' },
  { key: 'reports', publisher: 'Artportalen, GBIF', license: 'CC0' },
  { key: 'routes', publisher: 'Svensk Fågeltaxering', license: 'CC0' },
  { key: 'englishNames', publisher: 'Cornell Lab of Ornithology, AviList', license: null },
  { key: 'measurements', publisher: 'AVONET (Tobias et al. 2022)', license: 'CC BY 4.0' },
  { key: 'lengths', publisher: 'Life-history characteristics of European birds', license: null },
  { key: 'reserves', publisher: 'Naturvårdsverket', license: 'CC0' },
  { key: 'towers', publisher: '© OpenStreetMap contributors', license: 'ODbL' },
  { key: 'siteNames', publisher: 'Ramsar, Artportalen, eBird', license: null },
  { key: 'towns', publisher: 'GeoNames', license: 'CC BY 4.0' },
  { key: 'municipalities', publisher: 'Statistiska centralbyrån, kommunkoder', license: 'MIT' },
  { key: 'outlines', publisher: 'Natural Earth', license: 'Public domain' },
  { key: 'fonts', publisher: 'Nunito, Figtree', license: 'SIL Open Font License 1.1' },
  { key: 'icons', publisher: 'Lucide', license: 'ISC' },
] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  const { assets } = useAdapters();
  const openUrl = useOpenUrl();
  const recordistGroups = useMemo(
    () => listRecordistsByLicense([...assets.listRecordings(), ...Object.values(getRecordingSources())]),
    [assets],
  );

  return (
    <Screen title={t('profile.credits')}>
      <Card title={t('profile.ownContent.title')}>
        <Text>{t('profile.ownContent.text')}</Text>
      </Card>
      <Card title={t('profile.dataSources.title')} isFlush>
        {DATA_SOURCES.map(({ key, publisher, license }) => (
          <Row
            key={key}
            title={publisher}
            titleVariant="bodyStrong"
            subtitle={joinDetails(t(`profile.dataSources.${key}`), license ?? t('profile.dataSources.factsOnly'))}
          />
        ))}
      </Card>
      <Card title={t('profile.recordings.title')}>
        <Text>{t('profile.recordings.text')}</Text>
        {recordistGroups.map(({ license, recordists }) => {
          const licenseUrl = getLicenseUrl(license);
          return (
            <Text key={license} variant="secondary">
              <Text
                variant="label"
                color={licenseUrl ? 'primary' : 'text'}
                role={licenseUrl ? 'link' : undefined}
                style={licenseUrl ? { textDecorationLine: 'underline' } : undefined}
                onPress={licenseUrl ? () => openUrl(licenseUrl) : undefined}
              >
                {license}
              </Text>
              {`\n${recordists.join(', ')}`}
            </Text>
          );
        })}
      </Card>
    </Screen>
  );
}
