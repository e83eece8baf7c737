import type { AxiosAdapter } from 'axios';

export interface SocketListeners {
  onOpen: () => void;
  onMessage: (data: string) => void;
  onClose: () => void;
}

export interface Network {
  httpAdapter: AxiosAdapter;
  /** Returns a function that closes the socket without calling `onClose`. */
  openSocket(url: string, listeners: SocketListeners): () => void;
  /** Returns a function that removes the listener. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void;
}
