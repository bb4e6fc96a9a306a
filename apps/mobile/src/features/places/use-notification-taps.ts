import { useNavigation } from '@react-navigation/native';
import { warningLinkSchema } from '@tornado/model/places';
import { useEffect } from 'react';

import { useServices } from '../../services/services';

/** Call it inside the navigator, because a tap that launched the app is reported on mount. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      notifications?.subscribeToTaps((data) => {
        const warningLink = warningLinkSchema.safeParse(data).data;
        navigation.navigate('Tabs', { screen: 'Radar', params: { warningLink } }, { pop: true });
      }),
    [notifications, navigation],
  );
}
