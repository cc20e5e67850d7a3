import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { FieldError } from '@/components/common/FieldError';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { SpeciesPickerSheet } from '@/components/species/SpeciesPickerSheet';
import { SpeciesRow } from '@/components/species/SpeciesRow';
import { TickBadge } from '@/components/species/TickBadge';
import type { TickKind } from '@/lib/observations/ticks';
import { SPACING } from '@/theme';

interface SpeciesCardProps {
  speciesId: string | null;
  tickKind: TickKind | null;
  likelihoods: ReadonlyMap<string, number>;
  error?: string | null;
  onChange(speciesId: string): void;
}

export function SpeciesCard({ speciesId, tickKind, likelihoods, error, onChange }: SpeciesCardProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const rowProps = { hasChevron: true, accessibilityHint: t('species.choose'), onPress: () => setIsPickerOpen(true) };
  return (
    <Card isFlush>
      {speciesId === null ? (
        <Row title={t('species.choose')} leading={<IconTile icon={Search} />} {...rowProps} />
      ) : (
        <SpeciesRow speciesId={speciesId} badges={<TickBadge kind={tickKind} />} {...rowProps} />
      )}
      {error ? (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      ) : null}
      <SpeciesPickerSheet
        isVisible={isPickerOpen}
        likelihoods={likelihoods}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.padding, paddingBottom: 10 },
});
