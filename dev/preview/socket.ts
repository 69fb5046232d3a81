import type { Socket, SocketOptions } from "@/adapters/socket";

/** A browser cannot set headers on a WebSocket, so the token travels as the subprotocol. */
export function openPreviewSocket({
  url,
  token,
  onMessage,
  onClose,
}: SocketOptions): Socket {
  const socket = new WebSocket(url, [token]);
  socket.onmessage = (event: MessageEvent<string>) => onMessage(event.data);
  socket.onclose = () => onClose();
  return { close: () => socket.close() };
}
