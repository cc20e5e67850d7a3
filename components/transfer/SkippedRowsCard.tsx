import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { CardList } from '@/components/common/CardList';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { groupItems } from '@/lib/collections';
import { joinDetails } from '@/lib/formatting';
import type { SkippedRow, SkipReason } from '@/lib/import/types';
import { SPACING } from '@/theme';

const EXAMPLE_COUNT = 3;
const MAX_CELL_LENGTH = 80;

/** A cell that could not be read can hold anything. */
function shortenText(text: string): string {
  return text.length > MAX_CELL_LENGTH ? `${text.slice(0, MAX_CELL_LENGTH)}…` : text;
}

function groupByReason(rows: readonly SkippedRow[]): [SkipReason, SkippedRow[]][] {
  const groups = groupItems(rows, (row) => row.reason);
  return [...groups].sort(([, firstRows], [, secondRows]) => secondRows.length - firstRows.length);
}

function ReasonRow({ reason, rows }: { reason: SkipReason; rows: readonly SkippedRow[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t(`transfer.reasons.${reason}.title`);
  const examples = [...new Set(rows.slice(0, EXAMPLE_COUNT).map((row) => shortenText(row.name)))]
    .filter(Boolean)
    .join(', ');
  return (
    <>
      <Row
        title={title}
        titleVariant="bodyStrong"
        subtitle={examples}
        value={formatNumber(rows.length)}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title={title} isTall isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <CardList
          tabIndex={0}
          data={rows}
          ListHeaderComponent={
            <Text color="textSecondary" style={styles.hint}>
              {t(`transfer.reasons.${reason}.hint`)}
            </Text>
          }
          renderItem={({ item }) => (
            <Row
              isCard
              title={shortenText(item.name) || t('transfer.skipped.unnamed')}
              titleVariant="bodyStrong"
              subtitle={joinDetails(item.sheetName, shortenText(item.value ?? ''))}
              value={t('transfer.skipped.row', { rowNumber: item.rowNumber })}
            />
          )}
        />
      </Sheet>
    </>
  );
}

export function SkippedRowsCard({ rows }: { rows: readonly SkippedRow[] }) {
  const { t } = useTranslation();
  const groups = useMemo(() => groupByReason(rows), [rows]);
  if (rows.length === 0) return null;
  return (
    <Card isFlush title={t('transfer.skipped.title', { count: rows.length })}>
      {groups.map(([reason, reasonRows]) => (
        <ReasonRow key={reason} reason={reason} rows={reasonRows} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.titleInset, paddingBottom: SPACING.padding },
});
