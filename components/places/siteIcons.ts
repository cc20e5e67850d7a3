import Binoculars from 'lucide-react-native/icons/binoculars';
import TowerControl from 'lucide-react-native/icons/tower-control';
import Trees from 'lucide-react-native/icons/trees';

import type { IconSource } from '@/components/common/Icon';
import type { SiteType } from '@/lib/catalog/types';

export const SITE_ICONS: Record<SiteType, IconSource> = {
  birding_site: Binoculars,
  tower: TowerControl,
  reserve: Trees,
};
