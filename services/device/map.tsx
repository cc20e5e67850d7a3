import { GoogleMapView } from './map/GoogleMapView';
import type { MapAdapter } from './map/types';

export type { MapAdapter, MapViewProps } from './map/types';

export const mapAdapter: MapAdapter = { MapView: GoogleMapView };
