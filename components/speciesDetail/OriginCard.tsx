import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { useLanguage } from '@/hooks/useFormatters';
import { useColors } from '@/hooks/useTheme';
import { formatList } from '@/lib/formatting';
import type { OriginRange } from '@/lib/ranges/types';
import { getWorldMap } from '@/services/guideContent';

/** Takes the place of the range map for a bird with too few Swedish reports to have one. */
export function OriginCard({ range, recordCount }: { range: OriginRange; recordCount: number | null }) {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const map = getWorldMap();
  const regions = range.regionIds.flatMap((regionId) => map.regions[regionId] ?? []);
  const regionNames = regions.map((region) => (language === 'sv' ? region.swedishName : region.englishName));
  const sentence = t('speciesDetail.origin.sentence', { regions: formatList(regionNames, language) });
  return (
    <Card title={t('speciesDetail.origin.title')}>
      <View
        accessible
        role="img"
        aria-label={t('speciesDetail.origin.mapLabel', { sentence })}
        style={{ aspectRatio: map.width / map.height }}
      >
        <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${map.width} ${map.height}`}>
          <Path d={map.landPath} fill={colors.border} fillRule="evenodd" />
          {regions.map(({ path }) => (
            <Path
              key={path}
              d={path}
              fill={colors.rangeMedium}
              fillOpacity={0.55}
              stroke={colors.rangeHigh}
              strokeWidth={1.2}
            />
          ))}
        </Svg>
      </View>
      <Text>{sentence}</Text>
      <Text variant="secondary">
        {recordCount === null
          ? t('speciesDetail.origin.noRange')
          : t('speciesDetail.range.recordCount', { count: recordCount })}
      </Text>
    </Card>
  );
}
