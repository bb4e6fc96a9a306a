import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../../services/services';
import { useRenderContext } from '../../map/use-render-context';
import { useTileStore } from '../../map/use-tile-store';
import { useViewerFormat, useViewerSession } from '../../viewer/viewer-context';
import { createViewExporter } from './view-exporter';

/** `hasTypeface` is false while an export would still lack its text. */
export function useViewExporter() {
  const { dataLabel, videoEncoder } = useServices();
  const context = {
    session: useViewerSession(),
    renderContext: useRenderContext(),
    tileStore: useTileStore(),
    queryClient: useQueryClient(),
    format: useViewerFormat(),
    dataLabel,
  };
  return {
    ...createViewExporter(context, videoEncoder),
    hasTypeface: context.renderContext.typeface !== null,
  };
}
