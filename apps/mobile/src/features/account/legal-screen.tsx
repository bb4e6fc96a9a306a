import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { LEGAL_DOCUMENTS } from '@tornado/model/legal-documents';
import { View } from 'react-native';

import type { RootStackParamList } from '../../navigation/routes';
import { Page } from '../../ui/page';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

export function LegalScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'Legal'>) {
  const { title, sections } = LEGAL_DOCUMENTS[route.params.document];
  return (
    <Page title={title} onBack={() => navigation.goBack()}>
      {sections.map(({ heading, text }) => (
        // Focusable, so that a keyboard can scroll a page that has no controls.
        <View key={heading} tabIndex={0}>
          <Section title={heading}>
            <Text color="muted">{text}</Text>
          </Section>
        </View>
      ))}
    </Page>
  );
}
