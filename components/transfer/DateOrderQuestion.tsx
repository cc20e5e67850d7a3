import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import type { ImportErrorParameters } from '@/lib/import/ImportError';
import { DATE_ORDERS, parseDate } from '@/lib/import/parseDate';
import type { DateOrder } from '@/lib/import/types';

interface DateOrderQuestionProps {
  example: ImportErrorParameters;
  onAnswer(dateOrder: DateOrder): void;
  onChooseFile(): void;
}

export function DateOrderQuestion({
  example: { rowNumber, value = '' },
  onAnswer,
  onChooseFile,
}: DateOrderQuestionProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const hasFullYear = /\d{4}/.test(value);
  return (
    <Screen
      title={t('transfer.import.title')}
      footer={<Button label={t('transfer.import.chooseOtherFile')} variant="secondary" onPress={onChooseFile} />}
    >
      <EmptyState
        speciesId="strix-aluco"
        title={t('transfer.dateOrder.title')}
        message={t('transfer.dateOrder.message', { rowNumber, value })}
        isCompact
      />
      <Card isFlush>
        {DATE_ORDERS.filter((order) => order !== 'yearFirst' || !hasFullYear).map((order) => {
          const date = parseDate(value, order, today);
          const orderName = t(`transfer.dateOrder.${order}`);
          return (
            <Row
              key={order}
              title={date ? formatDate(date, 'd MMMM yyyy') : orderName}
              subtitle={date && orderName}
              leading={<IconTile icon={Calendar} />}
              hasChevron
              onPress={() => onAnswer(order)}
            />
          );
        })}
      </Card>
    </Screen>
  );
}
