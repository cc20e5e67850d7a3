import { createStore } from 'zustand';

import type { Language } from '@/lib/catalog/types';
import { deleteAccount } from '@/services/api/account';
import { requestCode, verifyCode } from '@/services/api/auth';
import { createSignedOutError, Session } from '@/services/api/Session';
import { queueTokenRevocation, revokeQueuedSessions } from '@/services/api/sessionRevocation';
import { deleteTokens, writeTokens } from '@/services/api/tokenStorage';
import { removeAccountData, removeSyncedData, transferGuestRecords } from '@/services/database/accountData';
import type { SqlConnection } from '@/services/database/Database';
import { readUserRecords } from '@/services/database/records';
import { readStoredValue, writeStoredValue } from '@/services/database/storedValues';
import { CLOCK_SAMPLE_KEY } from '@/services/sync/clockCorrection';
import { transferOrphanedRecords, writeOwnerEmail } from '@/services/sync/orphanedRecords';
import { countUnsyncedRecords } from '@/services/sync/pendingChanges';

import type { StoreFactory } from './container';
import { createRecordsStore } from './recordsStore';
import { createSessionStore, getSession, provideAuthenticatedClient, providePublicClient } from './sessionStore';
import { createSyncStore } from './syncStore';
import { createToastStore } from './toastStore';

const ACCOUNT_STATUS_KEY = 'accountStatus';

export interface ForcedSignOut {
  email: string;
  /** The changes that wait on this device for the account to return. */
  unsyncedCount: number;
  /** Whether the user has closed the dialog that tells of it. */
  isAcknowledged: boolean;
}

/** Who uses the device. SQLite decides this and not the keychain, which on iOS outlives the app. */
interface AccountStatus {
  account: { userId: string; email: string } | null;
  forcedSignOut: ForcedSignOut | null;
}

const GUEST_STATUS: AccountStatus = { account: null, forcedSignOut: null };

export type SignOutResult = { isSignedOut: true } | { isSignedOut: false; unsyncedCount: number };

interface AccountState {
  /** Set from a forced sign-out until the next sign-in. Without unsynced changes, acknowledging it clears it. */
  forcedSignOut: ForcedSignOut | null;
  /** Loads the stored account, or the guest, with their records. Uses no network. */
  restoreAccount(): Promise<void>;
  requestCode(email: string, language: Language): Promise<void>;
  /** Verifies `code` and moves the guest's records to the account. */
  signIn(email: string, code: string): Promise<void>;
  /** Uploads what it can, and resolves to the number of changes that a sign-out would still lose. */
  syncBeforeSignOut(): Promise<number>;
  /** Syncs and removes the account's data. It refuses while changes would be lost, unless `discardsUnsynced`. */
  signOut(options: { discardsUnsynced: boolean }): Promise<SignOutResult>;
  deleteAccount(): Promise<void>;
  acknowledgeForcedSignOut(): Promise<void>;
  /** Sends the sign-outs that are not yet sent to the server. Never fails. */
  revokeEndedSessions(): Promise<void>;
}

export const createAccountStore: StoreFactory<AccountState> = (container) =>
  createStore((set, get) => {
    const { database, resolve } = container;
    const { files, secureStorage } = container.adapters;
    const sessionStore = resolve(createSessionStore);
    const publicClient = resolve(providePublicClient);

    function createSession(userId: string, email: string): Session {
      const session: Session = new Session(userId, email, {
        publicClient,
        secureStorage,
        onExpired: () => forceSignOut(session),
      });
      return session;
    }

    /**
     * Commits `prepare` together with the status that it returns, and switches the session and the records in the same
     * step. If `prepare` returns null, the account stays. Resolves to whether it was switched.
     */
    async function switchAccount(prepare: (transaction: SqlConnection) => Promise<AccountStatus | null>) {
      const result = await database.runTransaction(
        async (transaction) => {
          const status = await prepare(transaction);
          if (!status) return null;
          await writeStoredValue(transaction, null, ACCOUNT_STATUS_KEY, status);
          return { ...status, records: await readUserRecords(transaction, status.account?.userId ?? null) };
        },
        (commit) => {
          if (!commit) return;
          const { account, forcedSignOut, records } = commit;
          const previousSession = getSession(container);
          previousSession?.end();
          if (previousSession) files.deleteExportedFiles();
          // A toast's undo action would save the previous user's record for the next one.
          resolve(createToastStore).getState().hideToast();
          sessionStore.setState({ session: account && createSession(account.userId, account.email) });
          resolve(createRecordsStore).setState({ userId: account?.userId ?? null, ...records });
          set({ forcedSignOut });
        },
      );
      return result !== null;
    }

    async function forceSignOut(session: Session): Promise<void> {
      const isSwitched = await switchAccount(async (transaction) => {
        if (getSession(container) !== session) return null;
        // The account may have been deleted on another device, so only what exists nowhere else stays.
        await removeSyncedData(transaction, session.userId, CLOCK_SAMPLE_KEY);
        const unsyncedCount = await countUnsyncedRecords(transaction, session.userId);
        if (unsyncedCount > 0) await writeOwnerEmail(transaction, session.userId, session.email);
        return { account: null, forcedSignOut: { email: session.email, unsyncedCount, isAcknowledged: false } };
      });
      if (isSwitched) await deleteTokens(secureStorage);
    }

    return {
      forcedSignOut: null,

      async restoreAccount() {
        const status = (await readStoredValue<AccountStatus>(database, null, ACCOUNT_STATUS_KEY)) ?? GUEST_STATUS;
        const { account, forcedSignOut } = status;
        // Tokens without an account remain from an earlier installation, or from a crash during sign-in or sign-out.
        if (!account) await queueTokenRevocation(secureStorage);
        sessionStore.setState({ session: account && createSession(account.userId, account.email) });
        await resolve(createRecordsStore)
          .getState()
          .loadRecords(account?.userId ?? null);
        set({ forcedSignOut });
      },

      requestCode: (email, language) => requestCode(publicClient, { email, language }),

      async signIn(email, code) {
        if (getSession(container)) throw new Error('signIn requires a guest, but an account is signed in.');
        const tokens = await verifyCode(publicClient, { email, code });
        await writeTokens(secureStorage, tokens);
        await switchAccount(async (transaction) => {
          await transferOrphanedRecords(transaction, tokens.userId, email);
          await transferGuestRecords(transaction, tokens.userId);
          return { account: { userId: tokens.userId, email }, forcedSignOut: null };
        });
      },

      async syncBeforeSignOut() {
        const session = getSession(container);
        if (!session || (await countUnsyncedRecords(database, session.userId)) === 0) return 0;
        await resolve(createSyncStore).getState().syncNow();
        return countUnsyncedRecords(database, session.userId);
      },

      async signOut({ discardsUnsynced }) {
        const session = getSession(container);
        if (!session) return { isSignedOut: true };
        if (!discardsUnsynced) await get().syncBeforeSignOut();

        let unsyncedCount = 0;
        const isSwitched = await switchAccount(async (transaction) => {
          if (getSession(container) !== session) return null;
          unsyncedCount = await countUnsyncedRecords(transaction, session.userId);
          if (unsyncedCount > 0 && !discardsUnsynced) return null;
          await removeAccountData(transaction, session.userId);
          return GUEST_STATUS;
        });
        if (getSession(container) === session) return { isSignedOut: false, unsyncedCount };

        if (isSwitched) {
          await queueTokenRevocation(secureStorage);
          void get().revokeEndedSessions();
        }
        return { isSignedOut: true };
      },

      async deleteAccount() {
        const session = getSession(container);
        if (!session) throw createSignedOutError();
        await deleteAccount(resolve(provideAuthenticatedClient));
        await switchAccount(async (transaction) => {
          await removeAccountData(transaction, session.userId);
          return GUEST_STATUS;
        });
        await deleteTokens(secureStorage);
      },

      async acknowledgeForcedSignOut() {
        const notice = get().forcedSignOut;
        const forcedSignOut = notice?.unsyncedCount ? { ...notice, isAcknowledged: true } : null;
        set({ forcedSignOut });
        await database.runTransaction(async (transaction) => {
          const status: AccountStatus = { account: null, forcedSignOut };
          if (!getSession(container)) await writeStoredValue(transaction, null, ACCOUNT_STATUS_KEY, status);
        });
      },

      revokeEndedSessions: () => revokeQueuedSessions(publicClient, secureStorage),
    };
  });
