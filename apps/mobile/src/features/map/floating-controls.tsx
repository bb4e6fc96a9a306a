// Tells a map where the controls over it are, so that it can leave out the town names under them.
import type { Box, Size } from '@tornado/render/camera';
import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type Dispatch,
  type RefObject,
  type SetStateAction,
} from 'react';
import { View, type ViewProps } from 'react-native';

type ViewRef = RefObject<ComponentRef<typeof View> | null>;

const ControlRefsContext = createContext<ViewRef[]>([]);
const SetControlRefsContext = createContext<Dispatch<SetStateAction<ViewRef[]>>>(() => {});

/** A view that contains maps and the `FloatingControl`s over them. */
export function MapArea(props: ViewProps) {
  const [controlRefs, setControlRefs] = useState<ViewRef[]>([]);
  return (
    <SetControlRefsContext value={setControlRefs}>
      <ControlRefsContext value={controlRefs}>
        <View {...props} />
      </ControlRefsContext>
    </SetControlRefsContext>
  );
}

export function FloatingControl(props: Omit<ViewProps, 'onLayout'>) {
  const ref: ViewRef = useRef(null);
  const setControlRefs = use(SetControlRefsContext);
  useEffect(
    () => () => setControlRefs((refs) => refs.filter((otherRef) => otherRef !== ref)),
    [setControlRefs],
  );
  // Always a new array, so that the maps measure again.
  const handleLayout = () => setControlRefs((refs) => [...new Set([...refs, ref])]);
  return <View {...props} ref={ref} onLayout={handleLayout} />;
}

function measureControls(mapRef: ViewRef, controlRefs: ViewRef[]): Box[] {
  return controlRefs.flatMap(({ current: control }) => {
    if (!control || !mapRef.current) return [];
    const { x, y } = mapRef.current.getBoundingClientRect();
    const { left, top, right, bottom } = control.getBoundingClientRect();
    if (left === right || top === bottom) return [];
    return [{ minX: left - x, minY: top - y, maxX: right - x, maxY: bottom - y }];
  });
}

/** The controls' boxes in screen points from the map's top left corner. */
export function useControlBoxes(mapRef: ViewRef, viewport: Size | undefined): Box[] {
  const controlRefs = use(ControlRefsContext);
  const [boxes, setBoxes] = useState<Box[]>([]);
  useEffect(() => {
    if (!viewport) return;
    // One measurement serves all the controls that are laid out in a frame.
    const request = requestAnimationFrame(() => setBoxes(measureControls(mapRef, controlRefs)));
    return () => cancelAnimationFrame(request);
  }, [mapRef, controlRefs, viewport]);
  return boxes;
}
