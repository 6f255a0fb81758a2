import type { ServerEvents } from '@porescore/core/contract/events';
import { io, type Socket } from 'socket.io-client';

const FIRST_DELAY_MS = 1_000;
const LONGEST_DELAY_MS = 30_000;

/** Listens until the returned function is called. */
export function listenLive(url: string, token: string, listeners: ServerEvents): () => void {
  const socket: Socket<ServerEvents> = io(url || '/', {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelay: FIRST_DELAY_MS,
    reconnectionDelayMax: LONGEST_DELAY_MS,
  });
  let refusals = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO backs off by itself when the link drops, but gives up when the server turns it away.
  function retryIfTurnedAway() {
    if (socket.active) return;
    const delay = Math.min(FIRST_DELAY_MS * 2 ** refusals++, LONGEST_DELAY_MS);
    retry = setTimeout(() => socket.connect(), delay * (0.5 + Math.random()));
  }

  socket.on('connect', () => (refusals = 0));
  socket.on('connect_error', ({ message }) => message !== 'signed_out' && retryIfTurnedAway());
  socket.on('disconnect', retryIfTurnedAway);
  socket.on('feed:new', listeners['feed:new']);
  socket.on('follow:new', listeners['follow:new']);
  return () => {
    clearTimeout(retry);
    socket.off().disconnect();
  };
}
