import type { Role } from "@shared/records/membership";

export const DEMO_PASSWORD = "cedar-fork";

const DEMO_LEASE_NAME = "Cedar Fork Hunting Club";

export interface DemoAccount {
  displayName: string;
  email: string;
  role: Role;
  leaseName: string;
}

function createAccount(
  displayName: string,
  email: string,
  role: Role,
  leaseName = DEMO_LEASE_NAME,
): DemoAccount {
  return { displayName, email, role, leaseName };
}

/** The accounts named after a role are checked out; those named after a person are checked in. */
export const DEMO_ACCOUNTS = {
  owner: createAccount("Jack Keller", "jack@cedarfork.test", "manager"),
  manager: createAccount("Lena Bauer", "lena@cedarfork.test", "manager"),
  member: createAccount("Wade Sutton", "wade@cedarfork.test", "member"),
  guest: createAccount("Eli Ortega", "eli@cedarfork.test", "guest"),
  dale: createAccount("Dale Walker", "dale@cedarfork.test", "member"),
  marisol: createAccount("Marisol Ortega", "marisol@cedarfork.test", "member"),
  travis: createAccount("Travis Boone", "travis@cedarfork.test", "member"),
  ray: createAccount("Ray Hollis", "ray@cedarfork.test", "member"),
  emptyLeaseManager: createAccount(
    "Nora Tate",
    "nora@postoak.test",
    "manager",
    "Post Oak Lease",
  ),
};

export type DemoLogin = keyof typeof DEMO_ACCOUNTS;
