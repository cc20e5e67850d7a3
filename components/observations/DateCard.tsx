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
  /** Called when any of the choices is pressed. */
  onPress?(): void;
}

export function DateCard({ date, error, onChange, onPress }: DateCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const yesterday = getPreviousDate(today);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isOtherDate = date !== null && date !== today && date !== yesterday;

  /** A null `chosenDate` opens the date picker. */
  function selectChoice(chosenDate: CalendarDate | null) {
    onPress?.();
    if (chosenDate === null) setIsPickerOpen(true);
    else onChange(chosenDate);
  }

  return (
    <Card>
      <Text variant="secondary">{t('observations.date')}</Text>
      <ChipGroup>
        <Chip role="radio" label={t('common.today')} isSelected={date === today} onPress={() => selectChoice(today)} />
        <Chip
          role="radio"
          label={t('common.yesterday')}
          isSelected={date === yesterday}
          onPress={() => selectChoice(yesterday)}
        />
        <Chip
          role="radio"
          label={isOtherDate ? formatDate(date) : t('observations.pickDate')}
          icon={Calendar}
          isSelected={isOtherDate}
          onPress={() => selectChoice(null)}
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
