import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { emailSchema } from '@tornado/model/account-api';
import { useEffect, useState } from 'react';

import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { Page } from '../../ui/page';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { describeAccountError } from './account-error';
import { CodeForm } from './code-form';

export function SignInScreen() {
  const navigation = useNavigation();
  const { session } = useServices();
  const [emailInput, setEmailInput] = useState('');
  const codeRequest = useMutation({
    async mutationFn() {
      const email = emailSchema.parse(emailInput);
      await session.requestSignInCode(email);
      return email;
    },
  });

  useEffect(
    () =>
      session.subscribe((event) => {
        if (event === 'signIn') navigation.goBack();
      }),
    [navigation, session],
  );

  function requestCode() {
    if (!codeRequest.isPending) codeRequest.mutate();
  }

  if (codeRequest.isSuccess)
    return <CodeForm email={codeRequest.data} onBack={codeRequest.reset} />;
  return (
    <Page
      title="Sign in"
      onBack={() => navigation.goBack()}
      footer={
        <Button label="Email me a code" isBusy={codeRequest.isPending} onPress={requestCode} />
      }
    >
      <Text color="muted">
        Sign in to use your plan on your other devices. There’s no password, and radar and warnings
        work without an account.
      </Text>
      <TextField
        label="Email address"
        hint="Used only to send you sign-in codes."
        error={codeRequest.error ? describeAccountError(codeRequest.error) : undefined}
        value={emailInput}
        onChangeText={(text) => {
          setEmailInput(text);
          if (codeRequest.isError) codeRequest.reset();
        }}
        onSubmitEditing={requestCode}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
      />
    </Page>
  );
}
