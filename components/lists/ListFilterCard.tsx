import Calendar from 'lucide-react-native/icons/calendar';
import TowerControl from 'lucide-react-native/icons/tower-control';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { DatePicker } from '@/components/common/DatePicker';
import { FieldError } from '@/components/common/FieldError';
import type { IconSource } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { PlacePickerSheet } from '@/components/places/PlacePickerSheet';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import type { CustomListFields } from '@/lib/lists/types';
import { findSite } from '@/services/catalog';
import { SPACING } from '@/theme';

const DATE_FIELDS = ['startDate', 'endDate'] as const;

interface OptionalValueRowProps {
  icon: IconSource;
  title: string;
  valueText: string | null;
  onPress(): void;
  onClear(): void;
}

function OptionalValueRow({ icon, title, valueText, onPress, onClear }: OptionalValueRowProps) {
  const { t } = useTranslation();
  return (
    <Row
      title={title}
      titleVariant="bodyStrong"
      subtitle={valueText ?? t('lists.editor.notSet')}
      leading={<IconTile icon={icon} />}
      hasChevron={valueText === null}
      action={
        valueText !== null && (
          <IconButton
            icon={X}
            label={t('lists.editor.clearField', { field: title })}
            size={34}
            background="background"
            onPress={onClear}
          />
        )
      }
      onPress={onPress}
    />
  );
}

interface ListFilterCardProps {
  list: CustomListFields;
  dateError: string | null;
  onChange(changes: Partial<CustomListFields>): void;
}

/** The optional date range and site of a list. */
export function ListFilterCard({ list, dateError, onChange }: ListFilterCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [openPicker, setOpenPicker] = useState<'startDate' | 'endDate' | 'site' | null>(null);
  const closePicker = () => setOpenPicker(null);
  return (
    <Card isFlush>
      <Text variant="secondary" style={styles.explanation}>
        {t('lists.editor.filterHint')}
      </Text>
      {DATE_FIELDS.map((field) => (
        <View key={field}>
          <OptionalValueRow
            icon={Calendar}
            title={t(`lists.editor.${field}`)}
            valueText={list[field] && formatDate(list[field])}
            onPress={() => setOpenPicker(field)}
            onClear={() => onChange({ [field]: null })}
          />
          <DatePicker
            title={t(`lists.editor.${field}`)}
            isVisible={openPicker === field}
            initialDate={list[field] ?? list.startDate ?? today}
            onChange={(date) => onChange({ [field]: date })}
            onClose={closePicker}
          />
        </View>
      ))}
      <View style={styles.error}>
        <FieldError message={dateError} />
      </View>
      <OptionalValueRow
        icon={TowerControl}
        title={t('lists.editor.site')}
        valueText={list.siteId && (findSite(list.siteId)?.name ?? list.siteId)}
        onPress={() => setOpenPicker('site')}
        onClear={() => onChange({ siteId: null })}
      />
      <PlacePickerSheet
        title={t('lists.editor.chooseSite')}
        isSitesOnly
        isVisible={openPicker === 'site'}
        onSelect={({ siteId }) => onChange({ siteId })}
        onClose={closePicker}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: SPACING.padding, paddingTop: 12, paddingBottom: 4 },
  error: { paddingHorizontal: SPACING.padding },
});
