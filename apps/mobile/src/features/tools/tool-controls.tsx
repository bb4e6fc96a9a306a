import ScanSearch from 'lucide-react-native/icons/scan-search';
import Ruler from 'lucide-react-native/icons/ruler';

import { IconButton } from '../../ui/icon-button';
import { useViewerSession, useViewerState } from '../viewer/viewer-context';
import type { Tool } from '../viewer/viewer-store';
import { DistanceReadout } from './distance-readout';
import { InspectorReadout } from './inspector-readout';

/** The ruler appears with the crosshair, which is where a measurement starts. */
export function ToolButtons() {
  const { viewerStore } = useViewerSession();
  const activeKind = useViewerState((state) => state.tool?.kind);
  const toggleTool = (tool: Tool) =>
    viewerStore.setState({ tool: tool.kind === activeKind ? null : tool });
  return (
    <>
      {activeKind && (
        <IconButton
          icon={Ruler}
          label="Measure distance"
          variant="floating"
          isOn={activeKind === 'distance'}
          onPress={() =>
            toggleTool({ kind: 'distance', origin: viewerStore.getState().view.camera })
          }
        />
      )}
      <IconButton
        icon={ScanSearch}
        label="Inspector"
        variant="floating"
        isOn={activeKind === 'inspector'}
        onPress={() => toggleTool({ kind: 'inspector' })}
      />
    </>
  );
}

export function ToolReadout() {
  const tool = useViewerState((state) => state.tool);
  if (!tool) return null;
  return tool.kind === 'distance' ? <DistanceReadout origin={tool.origin} /> : <InspectorReadout />;
}
