import type { Discussion } from '@tornado/model/outlook';
import { isInsidePolygons } from '@tornado/science/polygons';
import { useMemo, useState } from 'react';

import { useStoredValue } from '../../services/use-stored-value';
import { useTheme } from '../../ui/theme';
import type { ThemeName } from '../../ui/tokens';
import type { MapLayer } from '../viewer/map-layer';
import { useIsAwaitingPicture } from '../viewer/status/use-is-awaiting-picture';
import { createDiscussionOverlay } from './discussion-overlay';
import { DiscussionSheet } from './discussion-sheet';
import { FeedProblemBanner } from './feed-problem-banner';
import { OUTLOOK_KIND_PREFERENCE, RADAR_OUTLOOK_LAYERS_PREFERENCE } from './layer-preferences';
import { createOutlookOverlay } from './outlook-overlay';
import { OutlookLayerOptions, OutlookLegendButton } from './radar-outlook-controls';
import { useDiscussions, useOutlook } from './use-environment-feeds';

/** At full strength, a fill that covers the screen could pass for an echo. */
const RADAR_FILL_SCALE = 0.25;

/** Returns the props that add outlooks and discussions to a `Viewer`. */
export function useOutlookFeatures() {
  'use memo';
  const themeName = useTheme().name;
  const [visibleLayers] = useStoredValue(RADAR_OUTLOOK_LAYERS_PREFERENCE);
  const [kind] = useStoredValue(OUTLOOK_KIND_PREFERENCE);
  const [openProductId, setOpenProductId] = useState<string>();
  const isAwaitingPicture = useIsAwaitingPicture();
  const product = { day: 1, kind } as const;
  const outlook = useOutlook(product, visibleLayers.outlook && !isAwaitingPicture);
  const discussions = useDiscussions(visibleLayers.discussions && !isAwaitingPicture);
  const visibleOutlook = visibleLayers.outlook ? outlook.value : undefined;
  const visibleDiscussions = visibleLayers.discussions ? discussions.items : undefined;

  const layers = useMemo(
    () =>
      [
        visibleOutlook && {
          overlay: createOutlookOverlay(visibleOutlook, themeName, RADAR_FILL_SCALE),
        },
        visibleDiscussions &&
          createDiscussionLayer(visibleDiscussions, themeName, setOpenProductId),
      ].filter((layer) => layer !== undefined),
    [visibleOutlook, visibleDiscussions, themeName],
  );
  const visibleFeeds = {
    ...(visibleLayers.outlook && { outlooks: outlook }),
    ...(visibleLayers.discussions && { discussions }),
  };

  return {
    layers,
    layerOptions: <OutlookLayerOptions />,
    mapButtons: visibleOutlook && <OutlookLegendButton product={product} outlook={outlook} />,
    notices: (
      <>
        {!isAwaitingPicture && <FeedProblemBanner feeds={visibleFeeds} />}
        <DiscussionSheet
          discussion={visibleDiscussions?.find(({ productId }) => productId === openProductId)}
          onClose={() => setOpenProductId(undefined)}
        />
      </>
    ),
  };
}

function createDiscussionLayer(
  discussions: Discussion[],
  themeName: ThemeName,
  onSelect: (productId: string) => void,
): MapLayer {
  return {
    overlay: createDiscussionOverlay(discussions, themeName),
    onPress: ({ position, markerId }) => {
      const discussion = discussions.find(
        ({ productId, polygons }) => productId === markerId || isInsidePolygons(position, polygons),
      );
      if (discussion) onSelect(discussion.productId);
      return discussion !== undefined;
    },
  };
}
