import type { ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEP_COUNT_BY_INPUT: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
};

/** The props that let a screen reader and the arrow keys step a view with the slider role. */
export function getSliderStepProps(onStep: (stepCount: number) => void): ViewProps {
  const handleInput = (inputName: string) => {
    const stepCount = STEP_COUNT_BY_INPUT[inputName];
    if (stepCount) onStep(stepCount);
  };
  return {
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: (event) => handleInput(event.nativeEvent.actionName),
    onKeyDown: (event) => handleInput(event.nativeEvent.key),
  };
}
