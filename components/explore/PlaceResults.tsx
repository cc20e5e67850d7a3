import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { type GazetteerPlace, useGazetteerSearch } from '@/hooks/useGazetteerSearch';
import { useColors } from '@/hooks/useTheme';
import { SPACING } from '@/theme';

interface PlaceResultsProps {
  query: string;
  onSelect(place: GazetteerPlace): void;
  style?: StyleProp<ViewStyle>;
}

/** The places that match `query`. It covers its parent, and renders nothing while `query` is blank. */
export function PlaceResults({ query, onSelect, style }: PlaceResultsProps) {
  const { t } = useTranslation();
  const backgroundColor = useColors().background;
  const places = useGazetteerSearch(query);
  if (places === null) return null;

  return (
    <KeyboardAvoidingView behavior="height" style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <ScrollView keyboardShouldPersistTaps="handled" style={style} contentContainerStyle={styles.content}>
        {places.length === 0 ? (
          <EmptyState speciesId="strix-aluco" message={t('explore.search.noMatch', { query: query.trim() })} />
        ) : (
          <Card isFlush>
            {places.map((place) => (
              <Row
                key={`${place.name}/${place.municipality}`}
                title={place.name}
                subtitle={place.municipality}
                leading={<IconTile icon={MapPin} size={38} />}
                onPress={() => {
                  Keyboard.dismiss();
                  onSelect(place);
                }}
              />
            ))}
          </Card>
        )}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.padding },
});
