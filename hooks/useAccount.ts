import { useTranslation } from 'react-i18next';

import { ApiError } from '@/services/api/ApiError';
import { createAccountStore } from '@/stores/accountStore';
import { createSessionStore } from '@/stores/sessionStore';

import { useAppStore } from './useContainer';

export function useAccount() {
  return useAppStore(createAccountStore, (state) => state);
}

/** Null for a guest. */
export function useAccountEmail(): string | null {
  return useAppStore(createSessionStore, (state) => state.session?.email ?? null);
}

/** Returns a function that returns the localized message for the error of an account action. */
export function useGetAccountErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (!(error instanceof ApiError)) return t('common.writeFailed');
    switch (error.code) {
      case 'unreachable':
      case 'invalid_code':
      case 'expired_code':
      case 'mail_unavailable':
      case 'signed_out':
        return t(`account.errors.${error.code}`);
      default:
        return t('account.errors.server');
    }
  };
}
