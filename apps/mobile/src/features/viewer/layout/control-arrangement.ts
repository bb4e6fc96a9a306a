/** A row of controls is wide enough to cover the scale bar and the map's attribution. */
export const SCALE_BAR_CLEARANCE = 36;
/** The height of one action with the largest text, plus its share of the stack's padding. */
const ACTION_HEIGHT = 54;

interface ControlSpace {
  /** The map's height under its pills and notices. */
  freeHeight: number;
  /** The length of the round buttons in a line. */
  buttonsLength: number;
  actionCount: number;
}

/** The buttons and the actions stand in two columns. A phone is wide enough for one of them to lie flat. */
export function arrangeControls({ freeHeight, buttonsLength, actionCount }: ControlSpace) {
  const doButtonsFit = buttonsLength <= freeHeight;
  const doActionsFit = actionCount * ACTION_HEIGHT <= freeHeight;
  if (doButtonsFit && doActionsFit) return 'columns';
  if (freeHeight < SCALE_BAR_CLEARANCE + ACTION_HEIGHT) return 'folded';
  if (doButtonsFit) return 'actionRow';
  return doActionsFit ? 'buttonRow' : 'folded';
}
