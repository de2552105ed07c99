import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react';
import { LiveSocket, POLL_MS } from '../services/liveSocket';
import { useSession } from './SessionContext';

const LiveContext = createContext(null);

export function LiveProvider({ children }) {
  const { token, refreshMember } = useSession();
  // If the server closes it as signed out, fetching the member gets the 401 that signs out.
  const [socket] = useState(() => new LiveSocket(token, refreshMember));

  useEffect(() => {
    const reopen = (isBack) => isBack && socket.open();
    const stops = [onlineManager.subscribe(reopen), focusManager.subscribe(reopen)];
    socket.open();
    return () => {
      stops.forEach((stop) => stop());
      socket.close();
    };
  }, [socket]);

  return <LiveContext value={socket}>{children}</LiveContext>;
}

/**
 * Subscribes to a topic. `catchUp` runs whenever messages may have been missed: once subscribed,
 * and every 3 seconds until then.
 */
export function useLiveTopic(topic, { onMessage, catchUp }) {
  const socket = use(LiveContext);
  const isHearing = useSyncExternalStore(socket.listen, () => socket.isHearing(topic));
  const handleMessage = useEffectEvent(onMessage);
  const handleGap = useEffectEvent(catchUp);

  useEffect(() => socket.listen((message) => handleMessage(message)), [socket]);
  useEffect(() => socket.subscribe(topic), [socket, topic]);

  useEffect(() => {
    if (isHearing) {
      handleGap();
      return undefined;
    }
    const poller = setInterval(() => onlineManager.isOnline() && handleGap(), POLL_MS);
    return () => clearInterval(poller);
  }, [isHearing]);
}
