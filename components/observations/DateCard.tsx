import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { DatePicker } from '@/components/common/DatePicker';
import { FieldError } from '@/components/common/FieldError';
import { Text } from '@/components/common/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import { type CalendarDate, getPreviousDate } from '@/lib/dates';

interface DateCardProps {
  /** Null for a past tick. */
  date: CalendarDate | null;
  error?: string | null;
  onChange(date: CalendarDate): void;
}

export function DateCard({ date, error, onChange }: DateCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const yesterday = getPreviousDate(today);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isOtherDate = date !== null && date !== today && date !== yesterday;
  return (
    <Card>
      <Text variant="secondary">{t('observations.date')}</Text>
      <ChipGroup>
        <Chip role="radio" label={t('common.today')} isSelected={date === today} onPress={() => onChange(today)} />
        <Chip
          role="radio"
          label={t('common.yesterday')}
          isSelected={date === yesterday}
          onPress={() => onChange(yesterday)}
        />
        <Chip
          role="radio"
          label={isOtherDate ? formatDate(date) : t('observations.pickDate')}
          icon={Calendar}
          isSelected={isOtherDate}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipGroup>
      {date === null && <Text variant="secondary">{t('observations.pastTickHint')}</Text>}
      <FieldError message={error} />
      <DatePicker
        title={t('observations.date')}
        isVisible={isPickerOpen}
        initialDate={date ?? today}
        onChange={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </Card>
  );
}
