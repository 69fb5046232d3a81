import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";

/** Returns the server's loopback URL. A `port` of 0 selects an ephemeral one. */
export async function listenOnPort(
  server: Server,
  port = 0,
  host = "127.0.0.1",
): Promise<string> {
  await once(server.listen(port, host), "listening");
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
