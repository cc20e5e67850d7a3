import { SignInScreen } from '@/components/account/SignInScreen';

export default function SignInRoute() {
  return <SignInScreen />;
}
