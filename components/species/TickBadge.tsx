import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import type { TickKind } from '@/lib/observations/ticks';

/** Marks a bird that is, or would be, a new life tick or year tick. */
export function TickBadge({ kind }: { kind: TickKind | null }) {
  const { t } = useTranslation();
  if (kind === null) return null;
  return <Badge label={t(`species.tickKind.${kind}`)} icon={kind === 'life' ? Star : CalendarCheck} tone="primary" />;
}
