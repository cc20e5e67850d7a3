import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import type { Coordinates } from '@/lib/catalog/types';
import { hasCoordinates } from '@/lib/geography';
import type { ObservationPlace } from '@/lib/observations/types';
import { createPositionPlace, findCountyCode } from '@/lib/places/placeNames';
import { getAllSites, getAllTowns } from '@/services/catalog';
import { createLocationStore, type LocationResult } from '@/stores/locationStore';

import { useAppStore } from './useContainer';

export type PlaceSelection =
  | { source: 'none'; status: 'locating' | 'unset' | Exclude<LocationResult['status'], 'located'> }
  | { source: 'location'; place: ObservationPlace; accuracyMeters: number | null }
  | { source: 'map' | 'search' | 'initial'; place: ObservationPlace };

export interface PlaceSelector {
  selection: PlaceSelection;
  place: ObservationPlace | null;
  countyCode: string | null;
  /** Whether the user has chosen or renamed the place. */
  isEdited: boolean;
  selectCurrentLocation(): void;
  selectMapPoint(position: Coordinates): void;
  selectSearchResult(place: ObservationPlace): void;
  renamePlace(placeName: string): void;
}

function convertToSelection(result: LocationResult): PlaceSelection {
  if (result.status !== 'located') return { source: 'none', status: result.status };
  const place = createPositionPlace(result.fix, getAllSites(), getAllTowns());
  return { source: 'location', place, accuracyMeters: result.fix.accuracyMeters };
}

/** The place of a form. With `initialPlace` set to `locate`, it takes a fresh fix if the permission is already given. */
export function usePlaceSelection(initialPlace: ObservationPlace | 'locate' | null): PlaceSelector {
  const locateDevice = useAppStore(createLocationStore, (state) => state.locateDevice);
  const [isEdited, setIsEdited] = useState(false);
  const [selection, setSelection] = useState((): PlaceSelection => {
    if (initialPlace === 'locate') return { source: 'none', status: 'locating' };
    return initialPlace ? { source: 'initial', place: initialPlace } : { source: 'none', status: 'unset' };
  });
  // Each choice takes a new number, so that a fix that arrives after a later choice is dropped.
  const choiceNumber = useRef(0);

  const requestFix = useCallback(
    (canPrompt: boolean) => {
      const requestNumber = ++choiceNumber.current;
      void locateDevice({ canPrompt }).then((result) => {
        if (requestNumber === choiceNumber.current) setSelection(convertToSelection(result));
      });
    },
    [locateDevice],
  );

  const isLocatedOnMount = initialPlace === 'locate';
  useEffect(() => {
    if (isLocatedOnMount) requestFix(false);
  }, [isLocatedOnMount, requestFix]);

  function applyChoice(chosenSelection: PlaceSelection) {
    choiceNumber.current += 1;
    setSelection(chosenSelection);
    setIsEdited(true);
  }

  const place = selection.source === 'none' ? null : selection.place;
  const countyCode = useMemo(
    () => (place && hasCoordinates(place) ? findCountyCode(place, getAllTowns()) : null),
    [place],
  );

  return {
    selection,
    place,
    countyCode,
    isEdited,
    selectCurrentLocation() {
      applyChoice({ source: 'none', status: 'locating' });
      requestFix(true);
    },
    selectMapPoint: (position) =>
      applyChoice({ source: 'map', place: createPositionPlace(position, getAllSites(), getAllTowns()) }),
    selectSearchResult: (chosenPlace) => applyChoice({ source: 'search', place: chosenPlace }),
    renamePlace(placeName) {
      if (selection.source !== 'none') applyChoice({ ...selection, place: { ...selection.place, placeName } });
    },
  };
}
