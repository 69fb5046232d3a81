import { once } from "node:events";
import type { AddressInfo } from "node:net";
import NodeWebSocket, { WebSocketServer } from "ws";

import { openPhoneSocket } from "@/adapters/phone/socket";

let server: WebSocketServer;

beforeEach(async () => {
  Object.assign(globalThis, { WebSocket: NodeWebSocket });
  server = new WebSocketServer({ host: "127.0.0.1", port: 0, path: "/events" });
  await once(server, "listening");
});

afterEach(() => {
  server.clients.forEach((client) => client.terminate());
  server.close();
});

/** `messagesAtClose` resolves with every delivered message once `onClose` is called. */
function openSocket({ path = "/events", token = "token" } = {}) {
  const { port } = server.address() as AddressInfo;
  const messages: string[] = [];
  let socket;
  const messagesAtClose = new Promise((resolve) => {
    socket = openPhoneSocket({
      url: `ws://127.0.0.1:${port}${path}`,
      token,
      onMessage: (message) => messages.push(message),
      onClose: () => resolve(messages),
    });
  });
  return { socket, messagesAtClose };
}

test("sends the token as a bearer header", async () => {
  openSocket({ token: "abc123" });

  const [, request] = await once(server, "connection");

  expect(request.headers.authorization).toBe("Bearer abc123");
});

test("delivers text frames and ignores binary ones", async () => {
  const { messagesAtClose } = openSocket();
  const [connection] = await once(server, "connection");

  connection.send("first");
  connection.send(Buffer.from([1]));
  connection.send("second");
  connection.close();

  expect(await messagesAtClose).toEqual(["first", "second"]);
});

test("reports a refused handshake as a close", async () => {
  const { messagesAtClose } = openSocket({ path: "/unknown" });

  expect(await messagesAtClose).toEqual([]);
});

test("closes the connection", async () => {
  const { socket } = openSocket();
  const [connection] = await once(server, "connection");

  socket.close();
  await once(connection, "close");

  expect(server.clients.size).toBe(0);
});
