import { truncateToCodePoints } from '../common/text.js';
import { isTombstone, type ListRecord, MAX_LIST_NAME_LENGTH, type Tombstone } from './dto/records.dto.js';

export interface NamedList {
  id: string;
  name: string;
}

export function getListNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/**
 * Returns `changes` with names that are unique among the user's lists. A list keeps a name that it already
 * holds. Among new claims to a name, the list created first gets it and the others become "Öland (2)" and so on.
 */
export function assignUniqueNames(
  storedLists: NamedList[],
  changes: (ListRecord | Tombstone)[],
): (ListRecord | Tombstone)[] {
  const changesById = new Map(changes.map((change) => [change.id, change]));
  const ownerIdByKey = new Map<string, string>();
  for (const { id, name } of storedLists) {
    const change = changesById.get(id);
    const keepsName = !change || (!isTombstone(change) && getListNameKey(change.name) === getListNameKey(name));
    if (keepsName) ownerIdByKey.set(getListNameKey(name), id);
  }

  function claimName(name: string, listId: string): boolean {
    const key = getListNameKey(name);
    if (!ownerIdByKey.has(key)) ownerIdByKey.set(key, listId);
    return ownerIdByKey.get(key) === listId;
  }

  // Every free name is claimed before any is generated, so a generated name never displaces a typed one.
  const collidingLists = changes
    .filter((change): change is ListRecord => !isTombstone(change))
    .toSorted((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    .filter((list) => !claimName(list.name, list.id));

  const lastNumberByName = new Map<string, number>();
  for (const list of collidingLists) {
    let number = (lastNumberByName.get(list.name) ?? 1) + 1;
    while (!claimName(appendNumber(list.name, number), list.id)) number += 1;
    lastNumberByName.set(list.name, number);
    changesById.set(list.id, { ...list, name: appendNumber(list.name, number) });
  }
  return [...changesById.values()];
}

function appendNumber(name: string, number: number): string {
  const suffix = ` (${number})`;
  return truncateToCodePoints(name, MAX_LIST_NAME_LENGTH - suffix.length).trimEnd() + suffix;
}
