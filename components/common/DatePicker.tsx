import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/hooks/useContainer';
import { useLanguage } from '@/hooks/useFormatters';
import { useColors, useColorSchemeName } from '@/hooks/useTheme';
import type { CalendarDate } from '@/lib/dates';

import { Button } from './Button';
import { Card } from './Card';
import { Sheet } from './Sheet';

interface DatePickerProps {
  title: string;
  isVisible: boolean;
  initialDate: CalendarDate;
  onChange(date: CalendarDate): void;
  onClose(): void;
}

/** The platform's date picker. It closes once the user has confirmed a date. */
export function DatePicker({ title, isVisible, initialDate, onChange, onClose }: DatePickerProps) {
  const { t } = useTranslation();
  const { presentation, Picker } = useAdapters().datePicker;
  const [draftDate, setDraftDate] = useState<CalendarDate | null>(null);
  const pickerProps = {
    label: title,
    value: draftDate ?? initialDate,
    locale: useLanguage() === 'sv' ? 'sv-SE' : 'en-GB',
    colorScheme: useColorSchemeName(),
    accentColor: useColors().primary,
    onDismiss: closePicker,
  };

  function closePicker() {
    setDraftDate(null);
    onClose();
  }

  function confirmDate(date: CalendarDate) {
    closePicker();
    onChange(date);
  }

  if (presentation === 'dialog') return isVisible ? <Picker {...pickerProps} onSelect={confirmDate} /> : null;
  return (
    <Sheet
      title={title}
      isVisible={isVisible}
      onClose={closePicker}
      footer={<Button label={t('common.done')} onPress={() => confirmDate(pickerProps.value)} />}
    >
      <Card>
        <Picker {...pickerProps} onSelect={setDraftDate} />
      </Card>
    </Sheet>
  );
}
