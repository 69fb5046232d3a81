import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import type { KeyValueStorage } from "@/adapters/storage";
import { createServices } from "@/services/create-services";
import { createSession } from "@server/services/sessions";
import type { MutationPayload, MutationType } from "@shared/mutations/mutation";

import type { TestUser } from "../fixtures/test-api";
import { createTestPhone } from "../fixtures/test-phone";
import { createFaultyNetwork } from "./faulty-network";

/** Timers and heartbeats run this many times faster than on a phone. */
export const TIMER_SPEED_FACTOR = 40;

export const STORAGE_FAULTS = ["failedWrite", "appKill"] as const;

type StorageFault = (typeof STORAGE_FAULTS)[number];

/** A mutation that the app confirmed to its user as saved. */
export interface QueuedWrite {
  clientId: string;
  leaseId: string;
  type: MutationType;
  payload: MutationPayload<MutationType>;
}

export type SimulatedPhone = Awaited<ReturnType<typeof createSimulatedPhone>>;

/** A signed-in phone with `leaseId` open, whose network, storage and clock accept injected faults. */
export async function createSimulatedPhone(user: TestUser, leaseId: string) {
  const testPhone = createTestPhone(user.server);
  const faultyNetwork = createFaultyNetwork(testPhone.network);
  /** Each storage write takes the next entry, and succeeds for null. */
  const storageFaults: (StorageFault | null)[] = [];
  const queuedWrites: QueuedWrite[] = [];
  let currentLaunch = { isRunning: false };
  let clockOffsetMs = 0;

  function killApp() {
    currentLaunch.isRunning = false;
    testPhone.stopApp();
  }

  /** Like AsyncStorage, it writes in order and on a later turn of the event loop. */
  function createLaunchStorage(launch: typeof currentLaunch): KeyValueStorage {
    const { storage } = testPhone;
    async function runWrite(write: () => Promise<void>) {
      await yieldToEventLoop();
      if (!launch.isRunning) throw new Error("Storage write after an app kill");
      const fault = storageFaults.shift();
      if (fault === "appKill") killApp();
      if (fault) throw new Error(`Injected storage fault: ${fault}`);
      await write();
    }
    return {
      ...storage,
      setItem: (key, value) => runWrite(() => storage.setItem(key, value)),
      removeItem: (key) => runWrite(() => storage.removeItem(key)),
    };
  }

  async function launchApp() {
    const { adapters, clock } = testPhone;
    currentLaunch = { isRunning: true };
    testPhone.services = createServices({
      ...adapters,
      httpAdapter: faultyNetwork.httpAdapter,
      openSocket: faultyNetwork.openSocket,
      storage: createLaunchStorage(currentLaunch),
      clock: {
        getNow: () => new Date(clock.getNow().getTime() + clockOffsetMs),
        startTimer: (callback, delayMs) =>
          clock.startTimer(callback, delayMs / TIMER_SPEED_FACTOR),
      },
    });
    await testPhone.services.restoreSession();
    // In the app, the signed-in navigator makes this call when it mounts.
    void testPhone.services.sessionStore.getState().userServices?.syncNow();
  }

  /** Launches the app if it was killed, and signs in if it asks for that. */
  async function openApp() {
    if (!currentLaunch.isRunning) await launchApp();
    if (testPhone.services.sessionStore.getState().token !== null) return;
    const { server, ...profile } = user;
    const token = await createSession(server, user.id);
    // A storage fault can fail the sign-in, and the user then tries again.
    await testPhone.services
      .beginSession({ token, user: profile })
      .catch(openApp);
  }

  async function openLease(activeLeaseId: string) {
    await testPhone.services.updateAccount({ activeLeaseId });
    void testPhone.getUserServices().syncNow();
  }

  await openApp();
  await testPhone.getUserServices().refreshLeases();
  await openLease(leaseId);
  await testPhone.getUserServices().syncNow();

  return Object.assign(testPhone, {
    user,
    faultyNetwork,
    storageFaults,
    queuedWrites,
    killApp,
    openApp,
    openLease,
    setClockOffset(offsetMs: number) {
      clockOffsetMs = offsetMs;
    },
  });
}
