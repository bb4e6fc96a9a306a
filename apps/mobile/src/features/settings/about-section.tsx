import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import Database from 'lucide-react-native/icons/database';
import Info from 'lucide-react-native/icons/info';

import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';

export function AboutSection() {
  const navigation = useNavigation();
  return (
    <Section
      title="About"
      footnote="Radar can be late and can miss a tornado. Follow National Weather Service warnings, and keep a second way to receive them."
    >
      <Card variant="rows">
        <ListRow
          icon={Database}
          title="Data credits"
          onPress={() => navigation.navigate('Credits')}
        />
        <ListRow icon={Info} title="Version" value={Constants.expoConfig?.version} hasDivider />
      </Card>
    </Section>
  );
}
