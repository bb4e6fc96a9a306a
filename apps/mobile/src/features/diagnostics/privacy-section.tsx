import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Activity from 'lucide-react-native/icons/activity';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { IS_DIAGNOSTICS_ENABLED } from '../../services/diagnostics';
import { useServices } from '../../services/services';
import { useStoredValue } from '../../services/use-stored-value';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { ToggleRow } from '../../ui/toggle-row';

export function PrivacySection() {
  const navigation = useNavigation();
  const { diagnostics } = useServices();
  const [isEnabled] = useStoredValue(IS_DIAGNOSTICS_ENABLED);
  const saving = useMutation({ mutationFn: (isOn: boolean) => diagnostics.setEnabled(isOn) });

  return (
    <Section title="Privacy">
      <Card variant="rows">
        <ToggleRow
          icon={Activity}
          title="Share diagnostics"
          subtitle="Errors and screen names, never linked to you"
          isOn={isEnabled}
          onChange={saving.mutate}
        />
        <ListRow
          hasDivider
          icon={ShieldCheck}
          title="Privacy policy"
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <ListRow
          hasDivider
          icon={FileText}
          title="Terms of use"
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
      </Card>
      {saving.isError && (
        <Banner
          tone="error"
          message="This choice couldn’t be saved. It lasts until you close the app."
        />
      )}
    </Section>
  );
}
