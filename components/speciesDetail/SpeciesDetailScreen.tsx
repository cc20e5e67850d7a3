import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Text } from '@/components/common/Text';
import { AddToListSheet } from '@/components/lists/AddToListSheet';
import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { SpeciesRow } from '@/components/species/SpeciesRow';
import { useLanguage } from '@/hooks/useFormatters';
import { useGoBack } from '@/hooks/useGoBack';
import { useGetSpeciesName } from '@/hooks/useSpecies';
import type { Species } from '@/lib/catalog/types';
import { findSpecies } from '@/services/catalog';
import { getSimilarSpeciesIds, getSpeciesText, loadSpeciesRange } from '@/services/guideContent';
import { FLOATING_SHADOW, SPACING } from '@/theme';

import { FigurePager } from './FigurePager';
import { OriginCard } from './OriginCard';
import { RangeCard } from './RangeCard';
import { SpeciesFacts } from './SpeciesFacts';
import { SpeciesObservationsCard } from './SpeciesObservationsCard';
import { VoiceCard } from './VoiceCard';

function SpeciesDetail({ species }: { species: Species }) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const [isListSheetOpen, setIsListSheetOpen] = useState(false);
  const speciesId = species.id;
  const name = useGetSpeciesName()(speciesId);
  const text = getSpeciesText(speciesId, useLanguage());
  const range = useMemo(() => loadSpeciesRange(species), [species]);
  const similarIds = getSimilarSpeciesIds(speciesId);

  const floatingButtons = (
    <>
      <IconButton icon={ChevronLeft} label={t('common.back')} style={styles.floatingButton} onPress={goBack} />
      <IconButton
        icon={ListPlus}
        label={t('lists.addToList.title')}
        style={styles.floatingButton}
        onPress={() => setIsListSheetOpen(true)}
      />
    </>
  );

  return (
    <Screen
      floatingHeader={floatingButtons}
      floatingTitle={name}
      footer={
        <Button
          label={t('speciesDetail.tick')}
          icon={Check}
          onPress={() => router.navigate({ pathname: '/observations/new', params: { speciesId } })}
        />
      }
    >
      <View style={styles.figures}>
        <FigurePager name={name} illustrationKeys={species.illustrationKeys} />
      </View>
      <SpeciesFacts species={species} range={range} />
      <Card title={t('speciesDetail.identification')}>
        <Text>{text?.identification}</Text>
        {species.sensitiveGridKm !== null && <Text variant="secondary">{t('speciesDetail.sensitive')}</Text>}
      </Card>
      <VoiceCard species={species} voiceText={text?.voice} />
      {range.kind === 'origin' ? (
        <OriginCard range={range} recordCount={species.swedishRecordCount} />
      ) : (
        <RangeCard range={range} recordCount={species.swedishRecordCount} />
      )}
      <SpeciesObservationsCard speciesId={speciesId} />
      {similarIds.length > 0 && <SectionTitle title={t('speciesDetail.similar')} />}
      {similarIds.map((similarId) => (
        <SpeciesRow
          key={similarId}
          speciesId={similarId}
          hasChevron
          onPress={() => router.push(`/species/${similarId}`)}
        />
      ))}
      <AddToListSheet speciesId={speciesId} isVisible={isListSheetOpen} onClose={() => setIsListSheetOpen(false)} />
    </Screen>
  );
}

export function SpeciesDetailScreen({ speciesId }: { speciesId: string }) {
  const species = findSpecies(speciesId);
  return species ? <SpeciesDetail key={speciesId} species={species} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  figures: { paddingTop: SPACING.gap },
  floatingButton: { boxShadow: FLOATING_SHADOW },
});
