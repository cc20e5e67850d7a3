import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, hasErrorCode } from '@/services/api/ApiError';
import { isEmailAddress, normalizeCode, normalizeEmail, SIGN_IN_CODE_LENGTH } from '@/lib/signInRules';

import { useAccount, useGetAccountErrorMessage } from './useAccount';
import { useCountdown } from './useCountdown';
import { useLanguage } from './useFormatters';

const RESEND_DELAY_SECONDS = 30;
const DEFAULT_RETRY_AFTER_SECONDS = 60;

type Activity = 'sending' | 'verifying';

/** The two steps of signing in: the address, and then the code that was sent to it. */
export function useSignInForm() {
  const { t } = useTranslation();
  const language = useLanguage();
  const account = useAccount();
  const getErrorMessage = useGetAccountErrorMessage();
  const [emailText, setEmailText] = useState(account.forcedSignOut?.email ?? '');
  const [sentEmail, setSentEmail] = useState<string | null>(null);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isCodeResent, setIsCodeResent] = useState(false);
  const [activity, setActivity] = useState<Activity | null>(null);
  const isBusyRef = useRef(false);
  const [resendSeconds, startResendDelay] = useCountdown();
  const [sendWaitSeconds, startSendWait] = useCountdown();
  const [verifyWaitSeconds, startVerifyWait] = useCountdown();

  function showFailure(error: unknown, failedActivity: Activity) {
    const isSending = failedActivity === 'sending';
    if (error instanceof ApiError && (error.code === 'rate_limited' || error.code === 'too_many_attempts')) {
      (isSending ? startSendWait : startVerifyWait)(error.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS);
    } else if (isSending && hasErrorCode(error, 'invalid_request')) {
      setErrorMessage(t('account.errors.invalidEmail'));
    } else {
      setErrorMessage(getErrorMessage(error));
    }
    // After a connection error the code is still valid, and the button sends it again.
    if (!isSending && !hasErrorCode(error, 'unreachable')) setCode('');
  }

  async function runActivity(nextActivity: Activity, sendRequest: () => Promise<void>) {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setActivity(nextActivity);
    setErrorMessage(null);
    setIsCodeResent(false);
    await sendRequest().catch((error: unknown) => showFailure(error, nextActivity));
    isBusyRef.current = false;
    setActivity(null);
  }

  function sendCode() {
    const email = normalizeEmail(emailText);
    if (sendWaitSeconds > 0) return;
    if (!isEmailAddress(email)) return setErrorMessage(t('account.errors.invalidEmail'));
    void runActivity('sending', async () => {
      await account.requestCode(email, language);
      setIsCodeResent(sentEmail !== null);
      setSentEmail(email);
      setCode('');
      startResendDelay(RESEND_DELAY_SECONDS);
    });
  }

  function verifyCode(enteredCode: string) {
    if (sentEmail === null || verifyWaitSeconds > 0) return;
    if (enteredCode.length < SIGN_IN_CODE_LENGTH) return setErrorMessage(t('account.errors.incompleteCode'));
    void runActivity('verifying', () => account.signIn(sentEmail, enteredCode));
  }

  // Whole minutes, so that a screen reader does not announce the message each second.
  function getWaitMessage() {
    if (verifyWaitSeconds > 0) return t('account.errors.verifyWait', { count: Math.ceil(verifyWaitSeconds / 60) });
    return sendWaitSeconds > 0 ? t('account.errors.sendWait', { count: Math.ceil(sendWaitSeconds / 60) }) : null;
  }

  return {
    emailText,
    /** The address that has been sent a code. Null in the first step. */
    sentEmail,
    code,
    activity,
    isCodeResent,
    resendSeconds,
    errorMessage: errorMessage ?? getWaitMessage(),
    canSend: sendWaitSeconds === 0 && verifyWaitSeconds === 0,
    canVerify: verifyWaitSeconds === 0,
    sendCode,
    submitCode: () => verifyCode(code),
    changeEmail(text: string) {
      setEmailText(text);
      setErrorMessage(null);
      startSendWait(0);
    },
    changeCode(text: string) {
      const enteredCode = normalizeCode(text);
      setCode(enteredCode);
      setErrorMessage(null);
      if (enteredCode.length === SIGN_IN_CODE_LENGTH && enteredCode !== code) verifyCode(enteredCode);
    },
    returnToEmail() {
      setSentEmail(null);
      setErrorMessage(null);
      startVerifyWait(0);
    },
  };
}

export type SignInForm = ReturnType<typeof useSignInForm>;
