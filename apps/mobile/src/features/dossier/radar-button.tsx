import { useNavigation } from '@react-navigation/native';
import { getReplayFeature } from '@tornado/model/archive-access';
import { TIER_NAMES } from '@tornado/model/tiers';
import Lock from 'lucide-react-native/icons/lock';
import Radar from 'lucide-react-native/icons/radar';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../services/use-device-status';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useFeatureGate } from '../paywall/use-feature-gate';

export function RadarButton({ eventId }: { eventId: string }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const gate = useFeatureGate(getReplayFeature(eventId));
  return (
    <>
      <Button
        label="Take me to radar"
        icon={gate.isUnlocked ? Radar : Lock}
        disabled={!isOnline}
        onPress={() => gate.runIfUnlocked(() => navigation.navigate('Player', { eventId }))}
      />
      {(!isOnline || !gate.isUnlocked) && (
        <Text variant="caption" color="muted" style={styles.note}>
          {isOnline
            ? `Included with ${TIER_NAMES[gate.requiredTier]}`
            : 'Archived radar needs a connection'}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { marginTop: SPACING.xs, textAlign: 'center' } });
