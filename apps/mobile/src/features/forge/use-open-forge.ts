import { useNavigation } from '@react-navigation/native';

import { useFeatureGate } from '../paywall/use-feature-gate';

/** Opens the editor on a saved product or a new one, or the Paywall below Ultra. */
export function useOpenForge(): (productId?: string) => void {
  const navigation = useNavigation();
  const { runIfUnlocked } = useFeatureGate('customProducts');
  return (productId) => runIfUnlocked(() => navigation.navigate('Forge', { productId }));
}
