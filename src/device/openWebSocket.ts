import type { SocketListeners } from './network.types';

export function openWebSocket(url: string, listeners: SocketListeners): () => void {
  const socket = new WebSocket(url);
  socket.onopen = listeners.onOpen;
  socket.onmessage = (event: MessageEvent<string>) => listeners.onMessage(event.data);
  socket.onclose = listeners.onClose;

  return () => {
    socket.onopen = null;
    socket.onclose = null;
    socket.close();
  };
}
