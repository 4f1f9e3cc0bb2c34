import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useOnResume } from '../hooks/useOnResume.js';
import { useServices } from '../store/ServicesContext.js';
import { useSession } from '../store/SessionContext.js';
import { connectLive } from './liveConnection.js';
import { refreshQueries } from './queryClient.js';

const GATHER_MS = 250;
// Keeps a manager's phone well inside the server's rate limit while everyone is clocking in.
const REST_MS = 2000;

/** Turns live frames into refetches. A burst of frames is gathered into one. */
export function useLiveUpdates() {
  const { openSocket } = useServices();
  const { serverUrl, token } = useSession();
  const queryClient = useQueryClient();
  const connection = useRef(null);

  useEffect(() => {
    const events = new Set();
    let timer = null;

    function refreshGathered() {
      timer = events.size > 0 ? setTimeout(refreshGathered, REST_MS) : null;
      refreshQueries(queryClient, [...events]);
      events.clear();
    }

    const live = connectLive({
      openSocket,
      serverUrl,
      token,
      onOpen: () => refreshQueries(queryClient),
      // A socket cannot say why it closed; reading the profile finds out if we were signed out.
      onDrop: () => queryClient.invalidateQueries({ queryKey: ['/me'] }, { cancelRefetch: false }),
      onFrame({ event, notification }) {
        events.add(event);
        if (notification) events.add('notification.changed');
        timer ??= setTimeout(refreshGathered, GATHER_MS);
      },
    });
    connection.current = live;
    const stopWatching = onlineManager.subscribe((online) => online && live.reconnect());

    return () => {
      clearTimeout(timer);
      stopWatching();
      live.close();
    };
  }, [openSocket, serverUrl, token, queryClient]);

  useOnResume(() => connection.current.reconnect());
}
