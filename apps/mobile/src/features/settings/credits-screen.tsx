import { useNavigation } from '@react-navigation/native';

import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Page } from '../../ui/page';
import { Text } from '../../ui/text';
import { CREDITS } from './credits';

export function CreditsScreen() {
  const navigation = useNavigation();
  return (
    <Page title="Data credits" onBack={() => navigation.goBack()}>
      <Card variant="rows">
        {CREDITS.map(({ subject, source }, index) => (
          <ListRow key={subject} title={subject} subtitle={source} hasDivider={index > 0} />
        ))}
      </Card>
      <Text variant="detail" color="muted">
        Tornado Radar is not affiliated with or endorsed by NOAA or the National Weather Service.
      </Text>
    </Page>
  );
}
