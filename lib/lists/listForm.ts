import { EARLIEST_DATE } from '../dates';
import { countCodePoints, normalizeName, removeUnstorableCharacters } from '../text';
import type { CustomList, CustomListFields } from './types';

export const MAX_LIST_NAME_LENGTH = 60;

export interface ListErrors {
  name: 'nameRequired' | 'nameTooLong' | 'nameTaken' | null;
  dates: 'startAfterEnd' | 'dateTooEarly' | null;
  species: 'speciesRequired' | null;
}

export function cleanListName(name: string): string {
  return removeUnstorableCharacters(name).trim().normalize('NFC');
}

function validateName(name: string, otherLists: readonly CustomList[]): ListErrors['name'] {
  if (name === '') return 'nameRequired';
  if (countCodePoints(name) > MAX_LIST_NAME_LENGTH) return 'nameTooLong';
  return otherLists.some((list) => normalizeName(list.name) === normalizeName(name)) ? 'nameTaken' : null;
}

function validateDates({ startDate, endDate }: CustomListFields): ListErrors['dates'] {
  if ([startDate, endDate].some((date) => date !== null && date < EARLIEST_DATE)) return 'dateTooEarly';
  return startDate !== null && endDate !== null && startDate > endDate ? 'startAfterEnd' : null;
}

/** `otherLists` are the user's lists except the one being edited. */
export function validateList(list: CustomListFields, otherLists: readonly CustomList[]): ListErrors {
  return {
    name: validateName(cleanListName(list.name), otherLists),
    dates: validateDates(list),
    species: list.speciesIds?.length === 0 ? 'speciesRequired' : null,
  };
}
