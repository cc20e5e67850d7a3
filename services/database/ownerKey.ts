/** Returns the `owner_key` of a user's rows. A guest's key is the empty string, because a primary key cannot be null. */
export function getOwnerKey(userId: string | null): string {
  return userId ?? '';
}
