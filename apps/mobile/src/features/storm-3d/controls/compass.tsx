import { getCompassPoint } from '@tornado/science/compass';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { RADIUS, SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { useStorm3dSession } from '../storm-3d-context';

/** A camera on this bearing from the storm looks north. */
const SOUTH_DEG = 180;

/** Points north. A tap turns the view to face north. */
export function Compass() {
  const styles = useStyles();
  const { controller } = useStorm3dSession();
  const isMotionReduced = useReducedMotion();
  const facingDeg = useStore(controller.store, ({ camera }) =>
    Math.round((camera?.bearingDeg ?? SOUTH_DEG) - SOUTH_DEG),
  );
  const faceNorth = () => {
    const { camera } = controller.store.getState();
    if (camera) controller.animateCamera({ ...camera, bearingDeg: SOUTH_DEG }, isMotionReduced);
  };
  return (
    <Touchable
      aria-label={`Facing ${getCompassPoint(facingDeg)}. Face N`}
      style={styles.button}
      onPress={faceNorth}
    >
      <View style={{ transform: [{ rotate: `${-facingDeg}deg` }] }}>
        <Icon icon={Navigation2} size={SIZE.smallIcon} isFilled />
      </View>
      <Text variant="caption" allowFontScaling={false}>
        N
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
