import type { ComponentProps } from 'react';

import { Sheet } from '../../../ui/sheet';
import { useViewerSession, ViewerContext } from '../viewer-context';

/** A sheet whose children can use the viewer's hooks, although they render in a portal. */
export function ViewerSheet({ children, ...props }: ComponentProps<typeof Sheet>) {
  const session = useViewerSession();
  return (
    <Sheet {...props}>
      <ViewerContext value={session}>{children}</ViewerContext>
    </Sheet>
  );
}
