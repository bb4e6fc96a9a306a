import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 54;

/** Hides the tab bar while the calling component is mounted. It has no effect outside a tab. */
export function useHiddenTabBar(): void {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: { height: TAB_BAR_HEIGHT + bottom } });
  }, [navigation, bottom]);
}
