import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import type { WarningLink } from '@tornado/model/places';
import type { Warning } from '@tornado/model/warning';
import { useEffect, useEffectEvent, useState } from 'react';

import type { TabParamList } from '../../navigation/routes';
import { Sheet } from '../../ui/sheet';
import { StateView } from '../../ui/state-view';
import type { FeedState } from '../feeds/use-feed';
import { useViewerSession } from '../viewer/viewer-context';
import { MissingWarnings } from './missing-warnings';
import type { WarningSelection } from './use-warning-selection';

interface WarningLinkHandlerProps {
  feed: FeedState<Warning[]>;
  selection: WarningSelection;
}

/** Opens the warning of a tapped notification, or says why it cannot be shown. */
export function WarningLinkHandler({ feed, selection }: WarningLinkHandlerProps) {
  const { viewerStore } = useViewerSession();
  const navigation = useNavigation<NavigationProp<TabParamList, 'Radar'>>();
  const link = useRoute<RouteProp<TabParamList, 'Radar'>>().params?.warningLink;
  const warning = feed.value?.find(({ id }) => id === link?.warningId);
  const clearLink = () => navigation.setParams({ warningLink: undefined });

  // The notification can be newer than the list, so only a later response shows that it has ended.
  const [checkedLink, setCheckedLink] = useState<WarningLink>();
  const { refetchValue } = feed;
  useEffect(() => {
    if (link) void refetchValue().then(() => setCheckedLink(link));
  }, [link, refetchValue]);

  const showWarning = useEffectEvent((linkedWarning: Warning) => {
    viewerStore.getState().updateView({ frameTimeMs: 'live' });
    selection.zoomToWarning(linkedWarning);
    selection.openWarning(linkedWarning);
    clearLink();
  });
  useEffect(() => {
    if (warning) showWarning(warning);
  }, [warning]);

  return (
    <Sheet title="Warning" isOpen={link !== undefined && !warning} onClose={clearLink}>
      <MissingWarnings feed={checkedLink === link ? feed : { ...feed, freshness: 'loading' }}>
        <StateView
          state="empty"
          title="That warning has ended"
          message="A newer one may cover the same place. Check the map."
        />
      </MissingWarnings>
    </Sheet>
  );
}
