import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { useAccountEmail } from '@/hooks/useAccount';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useGoBack } from '@/hooks/useGoBack';
import { useSignInForm } from '@/hooks/useSignInForm';
import { useShowToast } from '@/hooks/useToast';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

/** Returns to the screen that opened it as soon as the user is signed in. */
export function SignInScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const accountEmail = useAccountEmail();
  const scrollRef = useRef<ScrollView>(null);
  const form = useSignInForm();
  const { sentEmail, activity } = form;

  const finishSignIn = useEffectEvent(() => {
    showToast({ message: t('account.signIn.done') });
    goBack();
  });
  useEffect(() => {
    if (accountEmail !== null) finishSignIn();
  }, [accountEmail]);
  useAndroidBack(sentEmail === null ? null : form.returnToEmail);

  // An error makes the field's card taller. With the keyboard open or large text, it would be out of view.
  function revealError({ nativeEvent }: LayoutChangeEvent) {
    if (form.errorMessage !== null) scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  const action =
    sentEmail === null
      ? {
          label: t('account.signIn.sendCode'),
          isBusy: activity === 'sending',
          disabled: !form.canSend,
          onPress: form.sendCode,
        }
      : {
          label: t('account.signIn.title'),
          isBusy: activity === 'verifying',
          disabled: !form.canVerify,
          onPress: form.submitCode,
        };

  return (
    <Screen isForm scrollRef={scrollRef} title={t('account.signIn.title')} footer={<Button {...action} />}>
      {sentEmail === null ? (
        <EmailStep form={form} onFieldLayout={revealError} />
      ) : (
        <CodeStep form={form} email={sentEmail} onFieldLayout={revealError} />
      )}
    </Screen>
  );
}
