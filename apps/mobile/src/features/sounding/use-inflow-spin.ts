import { useIsFocused } from '@react-navigation/native';
import { MS_PER_SECOND } from '@tornado/model/units';
import { getInflowTurnsPerSecond } from '@tornado/render/sounding/inflow';
import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Counts the inflow's turns. It stands still under reduced motion and behind another screen. */
export function useInflowSpin(srh01: number): SharedValue<number> {
  const turnCount = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  const turnsPerSecond =
    isFocused && !isMotionReduced ? Math.abs(getInflowTurnsPerSecond(srh01)) : 0;

  useEffect(() => {
    if (turnsPerSecond === 0) return;
    const timing = { duration: MS_PER_SECOND / turnsPerSecond, easing: Easing.linear };
    turnCount.set(withRepeat(withTiming(turnCount.get() + 1, timing), -1));
    return () => cancelAnimation(turnCount);
  }, [turnCount, turnsPerSecond]);
  return turnCount;
}
