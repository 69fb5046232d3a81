import type { Executor } from "@server/db/database";
import type { LeaseMutation } from "@shared/mutations/apply-mutation";
import type { MutationType } from "@shared/mutations/mutation";
import type { Instant } from "@shared/records/base";
import type { Lease } from "@shared/records/lease";

export interface BatchScope {
  transaction: Executor;
  lease: Lease;
  userId: string;
  receivedAt: Instant;
  mutations: LeaseMutation[];
}

/** "task" for "task.create". */
type TypePrefix<Type> = Type extends `${infer Prefix}.${string}`
  ? Prefix
  : never;

export function listMutations<Type extends MutationType>(
  { mutations }: BatchScope,
  type: Type,
): Extract<LeaseMutation, { type: Type }>[] {
  return mutations.filter(
    (mutation): mutation is Extract<LeaseMutation, { type: Type }> =>
      mutation.type === type,
  );
}

export function hasMutation(
  { mutations }: BatchScope,
  ...types: MutationType[]
): boolean {
  return mutations.some(({ type }) => types.includes(type));
}

/** Returns `payload.id` of the mutations with `prefix`. Those of creates are included, to detect a reused id. */
export function listTargetIds(
  { mutations }: BatchScope,
  prefix: TypePrefix<MutationType>,
): string[] {
  return mutations.flatMap(({ type, payload }) =>
    type.startsWith(`${prefix}.`) && "id" in payload ? [payload.id] : [],
  );
}

export function listRemovedUserIds(scope: BatchScope): string[] {
  return listMutations(scope, "membership.remove").map(
    ({ payload }) => payload.userId,
  );
}
