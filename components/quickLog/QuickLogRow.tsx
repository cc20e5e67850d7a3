import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { SpeciesRow } from '@/components/species/SpeciesRow';
import { TickBadge } from '@/components/species/TickBadge';
import { useGetSpeciesName } from '@/hooks/useSpecies';
import { useColors } from '@/hooks/useTheme';
import type { TickKind } from '@/lib/observations/ticks';
import { findSpecies } from '@/services/catalog';
import { RADII } from '@/theme';

interface QuickLogRowProps {
  speciesId: string;
  count: number;
  tickKind: TickKind | null;
  onIncrement(): void;
  /** Null when no bird can be removed. */
  onDecrement: (() => void) | null;
}

/** The whole row adds a bird. The minus button appears at the far end from the plus, so that a repeated tap never lands on it. */
export function QuickLogRow({ speciesId, count, tickKind, onIncrement, onDecrement }: QuickLogRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const name = useGetSpeciesName()(speciesId);
  return (
    <SpeciesRow
      speciesId={speciesId}
      accessibilityHint={t('quickLog.addHint')}
      subtitle={
        tickKind ? (
          ''
        ) : (
          <Text variant="secondary" isItalic>
            {findSpecies(speciesId)?.scientificName}
          </Text>
        )
      }
      badges={
        tickKind && (
          <View style={styles.badgeLine}>
            <TickBadge kind={tickKind} />
          </View>
        )
      }
      trailing={
        <View style={[styles.counter, { backgroundColor: count > 0 ? colors.primary : colors.primaryContainer }]}>
          {count > 0 ? (
            <Text variant="name" color="onPrimary">
              {count}
            </Text>
          ) : (
            <Icon source={Plus} color="primary" strokeWidth={2.5} />
          )}
        </View>
      }
      leadingAction={
        onDecrement && (
          <IconButton
            icon={Minus}
            label={t('quickLog.removeOne', { name })}
            size={30}
            background="background"
            onPress={onDecrement}
          />
        )
      }
      onPress={onIncrement}
    />
  );
}

const styles = StyleSheet.create({
  // A line of its own keeps the row's height the same when the minus button appears.
  badgeLine: { width: '100%', flexDirection: 'row' },
  counter: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADII.pill,
  },
});
