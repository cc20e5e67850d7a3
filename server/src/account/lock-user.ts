import type { EntityManager } from 'typeorm';
import { createUnauthorizedError } from '../auth/session.service.js';
import { User } from './user.entity.js';

/** Serializes the writes of one user until the transaction ends. Throws a 401 if the account has been deleted. */
export async function lockUser(transaction: EntityManager, userId: string): Promise<User> {
  // Unlike FOR UPDATE, this mode does not block the foreign key checks of other transactions.
  const user = await transaction.findOne(User, { where: { id: userId }, lock: { mode: 'for_no_key_update' } });
  if (!user) throw createUnauthorizedError();
  return user;
}
