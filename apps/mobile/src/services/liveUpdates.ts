import { object, parseJson, picklist, pipe, safeParse, string } from 'valibot';

import { getRetryDelayMs } from './sync/backoff';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const MESSAGE_TYPES = ['ready', 'content', 'learner', 'entitlement'] as const;
const messageSchema = pipe(string(), parseJson(), object({ type: picklist(MESSAGE_TYPES) }));

/** `ready` follows every successful connection. `unauthorized` is the last event: the server refused the token. */
export type LiveEvent = (typeof MESSAGE_TYPES)[number] | 'unauthorized';

/** Keeps a WebSocket to `httpUrl` open, reconnecting with backoff, and returns the function that closes it. */
export function subscribeToLiveEvents(
  httpUrl: string,
  token: string,
  listener: (event: LiveEvent) => void,
): () => void {
  let socket: WebSocket;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function openSocket(): void {
    socket = new WebSocket(httpUrl.replace(/^http/, 'ws'));
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      // A newer server can send types that this version does not know.
      const message = safeParse(messageSchema, data);
      if (!message.success) return;
      failureCount = 0;
      listener(message.output.type);
    };
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        listener('unauthorized');
        return;
      }
      failureCount += 1;
      retryTimer = setTimeout(openSocket, getRetryDelayMs(failureCount));
    };
  }

  openSocket();
  return () => {
    clearTimeout(retryTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
