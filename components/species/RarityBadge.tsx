import Circle from 'lucide-react-native/icons/circle';
import Diamond from 'lucide-react-native/icons/diamond';
import Gem from 'lucide-react-native/icons/gem';
import Sparkle from 'lucide-react-native/icons/sparkle';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeTone } from '@/components/common/Badge';
import type { IconSource } from '@/components/common/Icon';
import type { RarityClass } from '@/lib/catalog/types';

export const RARITY_ICONS: Record<RarityClass, IconSource> = {
  common: Circle,
  scarce: Diamond,
  unusual: Sparkle,
  rare: Gem,
};

const TONES: Record<RarityClass, BadgeTone> = {
  common: 'neutral',
  scarce: 'neutral',
  unusual: 'rarity',
  rare: 'strong',
};

/** Marks a species in a row. A common species gets no badge. */
export function RarityBadge({ rarityClass }: { rarityClass: RarityClass | undefined }) {
  const { t } = useTranslation();
  if (rarityClass === undefined || rarityClass === 'common') return null;
  return (
    <Badge label={t(`species.rarity.${rarityClass}`)} icon={RARITY_ICONS[rarityClass]} tone={TONES[rarityClass]} />
  );
}
