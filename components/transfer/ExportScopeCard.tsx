import Calendar from 'lucide-react-native/icons/calendar';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { DatePicker } from '@/components/common/DatePicker';
import { FieldError } from '@/components/common/FieldError';
import { IconTile } from '@/components/common/IconTile';
import { MenuRow } from '@/components/common/MenuRow';
import { Row } from '@/components/common/Row';
import { useExportableLists } from '@/hooks/useExport';
import { useFormatters } from '@/hooks/useFormatters';
import type { DateRange } from '@/lib/export/scope';
import { SPACING } from '@/theme';

const RANGE_FIELDS = ['startDate', 'endDate'] as const;

interface ExportScopeCardProps {
  range: DateRange;
  /** When set, it replaces the range. */
  listId: string | undefined;
  onChangeRange(range: DateRange): void;
  onChangeList(listId: string | undefined): void;
}

export function ExportScopeCard({ range, listId, onChangeRange, onChangeList }: ExportScopeCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const lists = useExportableLists();
  const list = lists.find((entry) => entry.listId === listId);
  const [openField, setOpenField] = useState<keyof DateRange | null>(null);
  const labels = { startDate: t('transfer.export.from'), endDate: t('transfer.export.to') };

  return (
    <Card isFlush title={t('transfer.export.scope')}>
      <View role="radiogroup" aria-label={t('transfer.export.scope')} style={styles.inset}>
        <ChipGroup>
          <Chip
            role="radio"
            label={t('transfer.export.dateRange')}
            isSelected={!list}
            onPress={() => onChangeList(undefined)}
          />
          <Chip
            role="radio"
            label={t('transfer.export.list')}
            isSelected={Boolean(list)}
            onPress={() => onChangeList((list ?? lists[0])?.listId)}
          />
        </ChipGroup>
      </View>
      {list ? (
        <MenuRow
          icon={ListChecks}
          title={t('transfer.export.list')}
          value={list.listId}
          options={lists.map((entry) => ({ value: entry.listId, label: entry.name }))}
          onChange={onChangeList}
        />
      ) : (
        RANGE_FIELDS.map((field) => (
          <View key={field}>
            <Row
              title={labels[field]}
              titleVariant="bodyStrong"
              value={formatDate(range[field])}
              leading={<IconTile icon={Calendar} />}
              hasChevron
              onPress={() => setOpenField(field)}
            />
            <DatePicker
              title={labels[field]}
              isVisible={openField === field}
              initialDate={range[field]}
              onChange={(date) => onChangeRange({ ...range, [field]: date })}
              onClose={() => setOpenField(null)}
            />
          </View>
        ))
      )}
      {!list && range.startDate > range.endDate && (
        <View style={styles.inset}>
          <FieldError message={t('transfer.export.rangeInvalid')} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.padding, paddingVertical: SPACING.gap },
});
