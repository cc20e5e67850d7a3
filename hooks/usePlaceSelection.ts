import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import type { Coordinates } from '@/lib/catalog/types';
import { hasCoordinates } from '@/lib/geography';
import type { ObservationPlace } from '@/lib/observations/types';
import { createPositionPlace, findCountyCode } from '@/lib/places/placeNames';
import { getAllSites, getAllTowns } from '@/services/catalog';
import { createLocationStore, type LocationResult } from '@/stores/locationStore';

import { useAppStore } from './useContainer';

export interface PlaceSelection {
  source: 'location' | 'map' | 'search' | 'initial';
  place: ObservationPlace;
  /** Set for a place from a fix. */
  accuracyMeters?: number | null;
}

/** A request for the current location that is pending or gave no fix. */
export type LocationStatus = 'locating' | Exclude<LocationResult['status'], 'located'>;

export interface PlaceSelector {
  /** A request for the current location leaves it as it is until there is a fix. */
  selection: PlaceSelection | null;
  locationStatus: LocationStatus | null;
  countyCode: string | null;
  /** Whether the user has chosen or renamed the place. */
  isEdited: boolean;
  selectCurrentLocation(): void;
  selectMapPoint(position: Coordinates): void;
  selectSearchResult(place: ObservationPlace): void;
  renamePlace(placeName: string): void;
}

function createNamedPlace(position: Coordinates): ObservationPlace {
  return createPositionPlace(position, getAllSites(), getAllTowns());
}

/** The place of a form. With `initialPlace` set to `locate`, it takes a fresh fix if the permission is already given. */
export function usePlaceSelection(initialPlace: ObservationPlace | 'locate' | null): PlaceSelector {
  const locateDevice = useAppStore(createLocationStore, (state) => state.locateDevice);
  const isLocatedOnMount = initialPlace === 'locate';
  const [isEdited, setIsEdited] = useState(false);
  const [locationStatus, setLocationStatus] = useState<LocationStatus | null>(isLocatedOnMount ? 'locating' : null);
  const [selection, setSelection] = useState<PlaceSelection | null>(
    initialPlace === null || isLocatedOnMount ? null : { source: 'initial', place: initialPlace },
  );
  // Each choice takes a new id, so that a fix that arrives after a later choice is dropped.
  const latestRequestId = useRef(0);

  const requestFix = useCallback(
    (canPrompt: boolean) => {
      const requestId = ++latestRequestId.current;
      void locateDevice({ canPrompt }).then((result) => {
        if (requestId !== latestRequestId.current) return;
        if (result.status !== 'located') return setLocationStatus(result.status);
        setSelection({
          source: 'location',
          place: createNamedPlace(result.fix),
          accuracyMeters: result.fix.accuracyMeters,
        });
        setLocationStatus(null);
      });
    },
    [locateDevice],
  );

  useEffect(() => {
    if (isLocatedOnMount) requestFix(false);
  }, [isLocatedOnMount, requestFix]);

  function applyChoice(chosenSelection: PlaceSelection) {
    latestRequestId.current += 1;
    setSelection(chosenSelection);
    setLocationStatus(null);
    setIsEdited(true);
  }

  const place = selection?.place;
  return {
    selection,
    locationStatus,
    countyCode: useMemo(() => (place && hasCoordinates(place) ? findCountyCode(place, getAllTowns()) : null), [place]),
    isEdited,
    selectCurrentLocation() {
      setLocationStatus('locating');
      setIsEdited(true);
      requestFix(true);
    },
    selectMapPoint: (position) => applyChoice({ source: 'map', place: createNamedPlace(position) }),
    selectSearchResult: (chosenPlace) => applyChoice({ source: 'search', place: chosenPlace }),
    renamePlace(placeName) {
      if (selection) applyChoice({ ...selection, place: { ...selection.place, placeName } });
    },
  };
}
