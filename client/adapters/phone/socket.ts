import type { Socket, SocketOptions } from "@/adapters/socket";

/** React Native's constructor takes a third argument that the standard type lacks. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: string[],
  options: { headers: Record<string, string> },
) => WebSocket;

export function openPhoneSocket({
  url,
  token,
  onMessage,
  onClose,
}: SocketOptions): Socket {
  const NativeWebSocket: NativeWebSocketConstructor = WebSocket;
  const socket = new NativeWebSocket(url, [], {
    headers: { Authorization: `Bearer ${token}` },
  });
  socket.onmessage = ({ data }) => {
    if (typeof data === "string") onMessage(data);
  };
  // An error event carries no detail and is always followed by a close event.
  socket.onerror = () => {};
  socket.onclose = () => onClose();
  return { close: () => socket.close() };
}
