import { Points } from '@shopify/react-native-skia';
import { traceInflowStrand, type TubeSection } from '@tornado/render/sounding/inflow';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

const STRAND_OFFSETS_TURNS = [0, 1 / 3, 2 / 3];

interface InflowStrandsProps {
  tube: TubeSection[];
  turnCount: SharedValue<number>;
  spinSign: 1 | -1;
  color: string;
}

/** Drawn on the UI thread, so that the animation renders nothing in React. */
export function InflowStrands(props: InflowStrandsProps) {
  return STRAND_OFFSETS_TURNS.map((offsetTurns) => (
    <Strand key={offsetTurns} {...props} offsetTurns={offsetTurns} />
  ));
}

function Strand({
  tube,
  turnCount,
  spinSign,
  color,
  offsetTurns,
}: InflowStrandsProps & { offsetTurns: number }) {
  const points = useDerivedValue(() =>
    traceInflowStrand(tube, turnCount.get() + offsetTurns, spinSign),
  );
  return (
    <Points
      points={points}
      mode="polygon"
      style="stroke"
      strokeWidth={1.25}
      color={color}
      opacity={1 - offsetTurns}
    />
  );
}
