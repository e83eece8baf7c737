import type { LiveMessage } from '@/api/types';
import type { Network } from '@/device/network.types';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 20_000;

interface LiveConnectionOptions {
  network: Network;
  apiUrl: string;
  onOpen: () => void;
  onMessage: (message: LiveMessage) => void;
  onClose: () => void;
}

/** Jitter keeps the clients of a restarted server from reconnecting at the same moment. */
function computeRetryDelay(failureCount: number): number {
  const delay = Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** failureCount);
  return delay * (0.5 + Math.random() / 2);
}

/** Keeps a socket to `/live` open until the returned function is called. */
export function openLiveConnection(options: LiveConnectionOptions): () => void {
  const url = `${options.apiUrl.replace(/^http/, 'ws')}/live`;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket: () => void;

  function connectSocket(): void {
    closeSocket = options.network.openSocket(url, {
      onOpen() {
        failureCount = 0;
        options.onOpen();
      },
      onMessage: (data) => options.onMessage(JSON.parse(data) as LiveMessage),
      onClose() {
        retryTimer = setTimeout(connectSocket, computeRetryDelay(failureCount));
        failureCount += 1;
        options.onClose();
      },
    });
  }

  connectSocket();
  return () => {
    clearTimeout(retryTimer);
    closeSocket();
  };
}
