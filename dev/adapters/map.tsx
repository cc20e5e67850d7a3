import type { MapAdapter } from '@/services/device/map';

import { StandInMapView } from '../map/StandInMapView';

export const devMapAdapter: MapAdapter = { MapView: StandInMapView };
