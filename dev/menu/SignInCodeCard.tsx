import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { TextField } from '@/components/common/TextField';

import { fetchLatestCode } from './devApi';
import type { MenuAction } from './menuActions';

export function SignInCodeCard({ onAction }: { onAction(action: MenuAction): void }) {
  const [email, setEmail] = useState('');

  function showCode() {
    onAction(async () => {
      const code = await fetchLatestCode(email.trim());
      return code ? `The latest sign-in code is ${code}.` : 'No code has been sent to that address.';
    });
  }

  return (
    <Card title="Sign-in code">
      <TextField
        label="Recipient (empty for the latest of all)"
        value={email}
        inputMode="email"
        autoCapitalize="none"
        onChangeText={setEmail}
        onSubmitEditing={showCode}
      />
      <Button label="Show the latest code" variant="secondary" isCompact onPress={showCode} />
    </Card>
  );
}
