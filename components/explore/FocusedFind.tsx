import Navigation from 'lucide-react-native/icons/navigation';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { useOpenDirections } from '@/hooks/useOpenDirections';
import { useColors } from '@/hooks/useTheme';
import type { Find } from '@/lib/explore/finds';
import { SPACING } from '@/theme';

import { FindRow } from './FindRow';

/** The sighting that an alert opened, and the way back to the user's own area. */
export function FocusedFind({ find, onClose }: { find: Find; onClose(): void }) {
  const { t } = useTranslation();
  const borderColor = useColors().primary;
  const openDirections = useOpenDirections();
  const { sighting } = find;
  return (
    <View style={styles.content}>
      <FindRow find={find} style={[styles.row, { borderColor }]} />
      <View style={styles.actions}>
        <Button
          label={t('explore.focus.close')}
          icon={Undo2}
          variant="secondary"
          isCompact
          style={styles.action}
          onPress={onClose}
        />
        <Button
          label={t('explore.directions')}
          icon={Navigation}
          isCompact
          style={styles.action}
          onPress={() => openDirections({ ...sighting, name: sighting.placeName })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
  row: { borderWidth: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  action: { flexGrow: 1, minHeight: 48 },
});
