import { useMutation } from '@tanstack/react-query';
import { SIGN_IN_CODE_LIFETIME_MINUTES, signInCodeSchema } from '@tornado/model/account-api';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../services/services';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Page } from '../../ui/page';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { TYPOGRAPHY } from '../../ui/tokens';
import { describeAccountError } from './account-error';

export function CodeForm({ email, onBack }: { email: string; onBack: () => void }) {
  const { session } = useServices();
  const [codeInput, setCodeInput] = useState('');
  const signIn = useMutation({
    mutationFn: async (code: string) => session.signIn(email, signInCodeSchema.parse(code)),
  });
  const resend = useMutation({
    mutationFn: () => session.requestSignInCode(email),
    onSuccess: () => changeCode(''),
  });

  function submitCode(code: string) {
    if (!signIn.isPending) signIn.mutate(code);
  }

  function changeCode(code: string) {
    setCodeInput(code);
    if (signInCodeSchema.safeParse(code).success) submitCode(code);
    else if (signIn.isError) signIn.reset();
  }

  return (
    <Page
      title="Check your email"
      onBack={onBack}
      footer={
        <Button label="Sign in" isBusy={signIn.isPending} onPress={() => submitCode(codeInput)} />
      }
    >
      <Text color="muted">
        We sent a code to <Text variant="bodyStrong">{email}</Text>. It works for{' '}
        {SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
      </Text>
      <TextField
        label="Sign-in code"
        error={signIn.error ? describeAccountError(signIn.error) : undefined}
        value={codeInput}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(codeInput)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={styles.code}
      />
      {resend.isSuccess && (
        <Banner message="We sent a new code. The earlier one no longer works." />
      )}
      {resend.error && <Banner tone="error" message={describeAccountError(resend.error)} />}
      <Button
        isCompact
        variant="plain"
        label="Send a new code"
        isBusy={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  code: {
    ...TYPOGRAPHY.title,
    letterSpacing: 6,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
