import { useFrameState } from '../viewer-context';
import { useScanListStatus } from './scan-list-status';

/** Whether the viewer is still waiting for the frame that its view asks for. */
export function useIsLoading(): boolean {
  const { status } = useScanListStatus();
  const isFrameLoading = useFrameState(
    (state) => state.statuses[state.selectedIndex] === 'loading',
  );
  return status === 'loading' || isFrameLoading;
}
