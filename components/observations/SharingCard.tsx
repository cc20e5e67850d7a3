import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useToday } from '@/hooks/useToday';
import type { CalendarDate } from '@/lib/dates';
import { getSharingRestriction } from '@/lib/observations/sharing';
import { findSpecies } from '@/services/catalog';

interface SharingCardProps {
  speciesId: string | null;
  date: CalendarDate | null;
  isShared: boolean;
  onChange(isShared: boolean): void;
}

export function SharingCard({ speciesId, date, isShared, onChange }: SharingCardProps) {
  const { t } = useTranslation();
  const restriction = getSharingRestriction(findSpecies(speciesId ?? ''), date, useToday());
  return (
    <Card isFlush>
      <SwitchRow
        title={t('observations.sharing.title')}
        subtitle={t(`observations.sharing.${restriction ?? 'explanation'}`)}
        isOn={isShared && restriction === null}
        isDisabled={restriction !== null}
        onChange={onChange}
      />
    </Card>
  );
}
