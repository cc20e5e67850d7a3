import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { LiveText } from '@/components/common/LiveText';
import { Text } from '@/components/common/Text';
import { useLanguage } from '@/hooks/useFormatters';
import { useIsStackedLayout } from '@/hooks/useLayout';
import { useColors } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import { getMonth } from '@/lib/dates';
import { formatList } from '@/lib/formatting';
import { getRangeSummary } from '@/lib/ranges/rangeMap';
import { getInitialSeason, getMonthlyValues } from '@/lib/ranges/seasons';
import {
  COUNTRY_PARTS,
  type CountryPart,
  RANGE_CLASSES,
  type Season,
  SEASONS,
  type SwedishRange,
} from '@/lib/ranges/types';
import { type ColorToken, RADII, SPACING } from '@/theme';

import { MonthBars } from './MonthBars';
import { RANGE_COLORS, SwedenRangeMap } from './SwedenRangeMap';

const MAP_HEIGHT = 310;

function LegendItem({ label, color, isPoint }: { label: string; color: ColorToken; isPoint?: boolean }) {
  const colors = useColors();
  return (
    <View style={styles.legendItem}>
      <View
        style={[
          styles.swatch,
          isPoint && styles.point,
          { backgroundColor: colors[color], borderColor: colors.outline },
        ]}
      />
      <Text variant="secondary" color="text">
        {label}
      </Text>
    </View>
  );
}

/** The map's text equivalent. */
function useRangeSentence(range: SwedishRange, season: Season): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const { parts, mainParts, zone } = getRangeSummary(range, season);
  const when = t(`speciesDetail.range.inSeason.${season}`);
  if (parts.length === 0)
    return t(range.kind === 'points' ? 'speciesDetail.range.noReports' : 'speciesDetail.range.absent', { when });

  const formatParts = (countryParts: CountryPart[]) =>
    formatList(
      countryParts.map((part) => t(`speciesDetail.range.parts.${part}`)),
      language,
    );
  const where = parts.length === COUNTRY_PARTS.length ? t('speciesDetail.range.allParts') : formatParts(parts);
  const emphasis = [
    zone && t(`speciesDetail.range.zones.${zone}`),
    mainParts.length > 0 && t('speciesDetail.range.inParts', { parts: formatParts(mainParts) }),
  ]
    .filter(Boolean)
    .join(' ');
  return t(emphasis === '' ? 'speciesDetail.range.present' : 'speciesDetail.range.presentMostly', {
    when,
    where,
    emphasis,
  });
}

export function RangeCard({ range, recordCount }: { range: SwedishRange; recordCount: number | null }) {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const currentMonth = getMonth(useToday());
  const [season, setSeason] = useState(() => getInitialSeason(range, currentMonth));
  const sentence = useRangeSentence(range, season);
  return (
    <Card title={t('speciesDetail.range.title')}>
      <View style={[styles.mapLine, isStacked && styles.stacked]}>
        <View accessible role="img" aria-label={t('speciesDetail.range.mapLabel', { sentence })} style={styles.map}>
          <SwedenRangeMap range={range} season={season} height={MAP_HEIGHT} />
        </View>
        <View style={[styles.controls, !isStacked && styles.fill]}>
          <View role="radiogroup" aria-label={t('speciesDetail.range.season')} style={styles.seasons}>
            {SEASONS.map((value) => (
              <Chip
                key={value}
                role="radio"
                label={t(`speciesDetail.range.seasons.${value}`)}
                isSelected={value === season}
                style={styles.season}
                onPress={() => setSeason(value)}
              />
            ))}
          </View>
          <View style={styles.legend}>
            {range.kind === 'points' ? (
              <LegendItem label={t('speciesDetail.range.point')} color="rangeHigh" isPoint />
            ) : (
              [...RANGE_CLASSES]
                .reverse()
                .map((rangeClass) => (
                  <LegendItem
                    key={rangeClass}
                    label={t(`speciesDetail.range.classes.${rangeClass}`)}
                    color={RANGE_COLORS[rangeClass]}
                  />
                ))
            )}
          </View>
          <LiveText variant="secondary">{sentence}</LiveText>
        </View>
      </View>
      {recordCount !== null && <Text>{t('speciesDetail.range.recordCount', { count: recordCount })}</Text>}
      <Text variant="bodyStrong">{t('speciesDetail.range.months')}</Text>
      <MonthBars values={getMonthlyValues(range)} currentMonth={currentMonth} />
      <Text variant="caption">{t('speciesDetail.range.source')}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  mapLine: { flexDirection: 'row', gap: 14 },
  stacked: { flexDirection: 'column' },
  map: { alignSelf: 'center' },
  fill: { flex: 1 },
  controls: { gap: 14, paddingTop: 4 },
  seasons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 10 },
  season: { flexGrow: 1, flexShrink: 0, minWidth: '45%', justifyContent: 'center', gap: 4, paddingHorizontal: 6 },
  legend: { gap: 6 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  swatch: { width: 16, height: 16, borderWidth: StyleSheet.hairlineWidth, borderRadius: 5 },
  point: { width: 10, height: 10, borderRadius: RADII.pill },
});
