import { once } from "node:events";
import { createServer, type AddressInfo, type Socket } from "node:net";
import { createInterface } from "node:readline";

/** Starts a loopback SMTP server that accepts any login and message, and records the lines that it receives. */
export async function startSmtpMock() {
  const receivedLines: string[] = [];

  function handleConnection(socket: Socket) {
    let isReadingMessage = false;

    function getReply(line: string) {
      if (isReadingMessage) {
        isReadingMessage = line !== ".";
        return isReadingMessage ? "" : "250 Queued\r\n";
      }
      if (line.startsWith("EHLO")) return "250-localhost\r\n250 AUTH PLAIN\r\n";
      if (line === "STARTTLS") return "502 Not implemented\r\n";
      if (line.startsWith("AUTH")) return "235 Authenticated\r\n";
      isReadingMessage = line === "DATA";
      return isReadingMessage ? "354 Continue\r\n" : "250 OK\r\n";
    }

    socket.write("220 localhost ESMTP\r\n");
    createInterface({ input: socket, crlfDelay: Infinity }).on(
      "line",
      (line) => {
        receivedLines.push(line);
        socket.write(getReply(line));
      },
    );
  }

  const server = createServer(handleConnection);
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  return { port, receivedLines, close: () => once(server.close(), "close") };
}
