import { useRouter } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { SpeciesImage } from '@/components/species/SpeciesImage';
import { useLifeList } from '@/hooks/useRecords';
import { createRange } from '@/lib/collections';
import { listLatestTickedIds } from '@/lib/lists/listOrder';
import type { ListDefinition } from '@/lib/lists/tickLists';
import { RADII } from '@/theme';

import { ListProgressRow } from './ListProgressRow';

const LIFE_LIST: ListDefinition = { kind: 'life' };
const THUMBNAIL_INDEXES = createRange(0, 4);

/** The life list's progress, with pictures of the latest ticks. */
export function LifeListCard() {
  const { t } = useTranslation();
  const router = useRouter();
  const ticks = useLifeList();
  const latestIds = useMemo(() => listLatestTickedIds({ ticks }), [ticks]);
  return (
    <Card isFlush>
      <ListProgressRow definition={LIFE_LIST}>
        {ticks.size > 0 && (
          <View style={styles.thumbnails}>
            {THUMBNAIL_INDEXES.map((index) => {
              const speciesId = latestIds[index];
              if (speciesId === undefined) return <View key={index} style={styles.thumbnail} />;
              return <SpeciesImage key={index} speciesId={speciesId} resolution="thumbnail" style={styles.thumbnail} />;
            })}
          </View>
        )}
      </ListProgressRow>
      {ticks.size === 0 && (
        <EmptyState speciesId="erithacus-rubecula" message={t('lists.emptyLifeList')} isCompact>
          <Button
            label={t('lists.pastTicks.title')}
            icon={ListPlus}
            variant="secondary"
            isCompact
            onPress={() => router.navigate('/past-ticks')}
          />
        </EmptyState>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', gap: 6, paddingTop: 4 },
  thumbnail: { flex: 1, aspectRatio: 1.12, borderRadius: RADII.thumbnail },
});
