import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { ACTIVE_WARNINGS_ENDPOINT } from '@tornado/model/warning';
import { useEffect, useState } from 'react';

import { useServices } from '../../services/services';
import { useIsForeground, useIsOnline } from '../../services/use-device-status';
import { useViewerSession, useViewerState } from '../viewer/viewer-context';
import { connectLiveRadar } from './live-connection';

/** Every viewer hears of a change at the same moment, so their requests are spread over this. */
const MAX_WARNING_DELAY_MS = 2000;

/**
 * Keeps the live socket open while the viewer is visible and the device is online. `isConnected`
 * waits for the first heartbeat, by when a poll has found any change from before the socket opened.
 */
export function useLiveConnection(): { isConnected: boolean } {
  const { openSocket } = useServices();
  const queryClient = useQueryClient();
  const session = useViewerSession();
  // The socket's URL names the site, so each site gets a new connection.
  const siteId = useViewerState((state) => state.site.id);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isEnabled = useIsOnline() && isForeground && isFocused;
  const [isConnected, setIsConnected] = useState(false);

  useEffect(() => {
    if (!isEnabled) return;
    let warningTimer: ReturnType<typeof setTimeout> | undefined;
    const refetchWarnings = () =>
      void queryClient.invalidateQueries({ queryKey: ['feed', ACTIVE_WARNINGS_ENDPOINT.path] });

    const disconnect = connectLiveRadar(openSocket, session, {
      onReconnect() {
        void queryClient.invalidateQueries({ queryKey: ['scans', session.source.key] });
        refetchWarnings();
      },
      onWarningsChange() {
        clearTimeout(warningTimer);
        warningTimer = setTimeout(refetchWarnings, Math.random() * MAX_WARNING_DELAY_MS);
      },
      onHeartbeat: () => setIsConnected(true),
      onDisconnect: () => setIsConnected(false),
    });
    return () => {
      clearTimeout(warningTimer);
      disconnect();
      setIsConnected(false);
    };
  }, [isEnabled, openSocket, queryClient, session, siteId]);

  return { isConnected };
}
