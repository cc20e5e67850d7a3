import Flag from 'lucide-react-native/icons/flag';
import MapIcon from 'lucide-react-native/icons/map';
import TowerControl from 'lucide-react-native/icons/tower-control';

import type { IconSource } from '@/components/common/Icon';
import type { CustomListType } from '@/lib/lists/types';

export const LIST_ICONS: Record<CustomListType, IconSource> = { trip: MapIcon, site: TowerControl, project: Flag };
