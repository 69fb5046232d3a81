import { Socket } from "node:net";

/** pg uncorks its socket after each query. Deferring that sends pipelined queries in one system call. */
export class CoalescingSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}
