import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';

import { useServices } from '../../services/services';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { describeAccountError } from './account-error';
import { useSessionState } from './use-session';

type AccountAction = 'signOut' | 'deleteAccount';

export function AccountSection() {
  const navigation = useNavigation();
  const { session } = useServices();
  const { email } = useSessionState();
  const [actionToConfirm, setActionToConfirm] = useState<AccountAction>();
  const closeDialog = () => setActionToConfirm(undefined);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (action: AccountAction) => session[action](),
    onMutate: closeDialog,
  });

  return (
    <Section title="Account">
      {email === null ? (
        <Card variant="rows">
          <ListRow
            icon={LogIn}
            title="Sign in"
            subtitle="Use your plan on your other devices"
            onPress={() => navigation.navigate('SignIn')}
          />
        </Card>
      ) : (
        <Card variant="rows">
          <ListRow icon={Mail} title={email} subtitle="Signed in" />
          <ListRow
            hasDivider
            icon={LogOut}
            title="Sign out"
            trailing={null}
            disabled={isPending}
            onPress={() => setActionToConfirm('signOut')}
          />
          <ListRow
            hasDivider
            icon={UserX}
            title="Delete account"
            trailing={null}
            disabled={isPending}
            onPress={() => setActionToConfirm('deleteAccount')}
          />
        </Card>
      )}
      {error && <Banner tone="error" message={describeAccountError(error)} />}
      <ConfirmDialog
        isOpen={actionToConfirm === 'signOut'}
        title="Sign out?"
        message="This device goes back to Free until you sign in or restore purchases. Your saved moments stay."
        confirmLabel="Sign out"
        onConfirm={() => mutate('signOut')}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        isDestructive
        isOpen={actionToConfirm === 'deleteAccount'}
        title="Delete your account?"
        message="This removes your email address and signs out all your devices. It doesn’t cancel a subscription: do that in your store account. Your saved moments stay."
        confirmLabel="Delete account"
        onConfirm={() => mutate('deleteAccount')}
        onCancel={closeDialog}
      />
    </Section>
  );
}
