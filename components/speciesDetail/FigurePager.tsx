import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/common/Chip';
import { Text } from '@/components/common/Text';
import { useAdapters } from '@/hooks/useContainer';
import { useIsMotionReduced } from '@/hooks/useLayout';
import { useColors } from '@/hooks/useTheme';
import { getPlumage } from '@/lib/species/plumages';
import { RADII, SPACING } from '@/theme';

const MAX_FIGURE_HEIGHT = 360;

/** A species' captioned figures. A swipe or a tap on a caption changes the figure. */
export function FigurePager({ name, illustrationKeys }: { name: string; illustrationKeys: string[] }) {
  const { t } = useTranslation();
  const { assets } = useAdapters();
  const colors = useColors();
  const isMotionReduced = useIsMotionReduced();
  const scrollRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const width = useWindowDimensions().width - 2 * SPACING.gutter;
  const pageStyle = { width, height: Math.min(MAX_FIGURE_HEIGHT, width * 0.72) };
  const getCaption = (key: string) => t(`speciesDetail.plumages.${getPlumage(key)}`);

  return (
    <View style={[styles.frame, { backgroundColor: colors.illustrationBackground }]}>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        tabIndex={illustrationKeys.length > 1 ? 0 : undefined}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {illustrationKeys.map((key) => (
          <View key={key} style={[styles.page, pageStyle]}>
            <Image
              accessible
              accessibilityLabel={`${t('species.illustrationOf', { name })}: ${getCaption(key)}`}
              source={assets.getIllustration(key)}
              contentFit="contain"
              style={styles.image}
            />
          </View>
        ))}
      </ScrollView>
      <View style={styles.captions}>
        {illustrationKeys.length === 1 ? (
          <Text variant="label" isCentered>
            {illustrationKeys.map(getCaption)}
          </Text>
        ) : (
          <ChipGroup isCentered>
            {illustrationKeys.map((key, index) => (
              <Chip
                key={key}
                role="radio"
                label={getCaption(key)}
                isSelected={index === pageIndex}
                onPress={() => scrollRef.current?.scrollTo({ x: index * width, animated: !isMotionReduced })}
              />
            ))}
          </ChipGroup>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.card, overflow: 'hidden' },
  page: { paddingHorizontal: 30, paddingTop: 26 },
  image: { flex: 1 },
  captions: { paddingHorizontal: SPACING.gutter, paddingTop: 6, paddingBottom: 12 },
});
