import { useFrameState } from '../viewer-context';
import { useScanListStatus } from './scan-list-status';

/** Whether the first picture is still downloading. Less urgent requests wait until it is false. */
export function useIsAwaitingPicture(): boolean {
  const { status } = useScanListStatus();
  return useFrameState(
    ({ picture, statuses, selectedIndex }) =>
      !picture && (status === 'loading' || statuses[selectedIndex] === 'loading'),
  );
}
