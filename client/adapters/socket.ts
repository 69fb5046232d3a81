export interface SocketOptions {
  url: string;
  token: string;
  onMessage(data: string): void;
  /** Also called when the handshake fails. */
  onClose(): void;
}

export interface Socket {
  close(): void;
}

export type OpenSocket = (options: SocketOptions) => Socket;
