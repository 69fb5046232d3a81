/** `removed` was a manager. `outsider` owns a foreign lease, which all the others also manage. */
export const CALLER_NAMES = [
  "owner",
  "manager",
  "member",
  "guest",
  "removed",
  "outsider",
  "signedOut",
] as const;

/**
 * A row is a route or a mutation type, aimed at the caller's own record unless a suffix after the
 * comma varies it (see `FIELD_BUILDERS`). A cell is the answer that the product's rules give that caller.
 */
type AccessTable = Record<string, string[]>;

export const OK = "ok";
/** A page with no items. */
export const EMPTY = "empty";
const NO_AUTH = "unauthenticated";
const FORBIDDEN = "forbidden";
const REMOVED = "membership_removed";
const NOT_FOUND = "not_found";
const IS_OWNER = "owner_required";
const BAD_CODE = "invalid_code";
const IN_USE = "purchase_in_use";
const NOT_OWN = "photo_forbidden";
const UNUSED = "photo_unreferenced";

export const STATUSES_BY_CODE: Record<string, number> = {
  [BAD_CODE]: 400,
  [NO_AUTH]: 401,
  [FORBIDDEN]: 403,
  [REMOVED]: 403,
  [NOT_OWN]: 403,
  [NOT_FOUND]: 404,
  [UNUSED]: 404,
  [IS_OWNER]: 409,
  [IN_USE]: 409,
};

// prettier-ignore
const ROUTE_ROWS: AccessTable = {
  //                                                                    owner      manager    member     guest      removed   outsider   signedOut
  "GET /health":                                                       [OK,        OK,        OK,        OK,        OK,       OK,        OK],
  "POST /auth/sign-up":                                                [OK,        OK,        OK,        OK,        OK,       OK,        OK],
  "POST /auth/sign-in":                                                [OK,        OK,        OK,        OK,        OK,       OK,        OK],
  "POST /auth/reset-code":                                             [OK,        OK,        OK,        OK,        OK,       OK,        OK],
  "POST /auth/reset-password":                                         [OK,        OK,        OK,        OK,        OK,       OK,        OK],
  "POST /auth/sign-out":                                               [OK,        OK,        OK,        OK,        OK,       OK,        NO_AUTH],
  "GET /account":                                                      [OK,        OK,        OK,        OK,        OK,       OK,        NO_AUTH],
  "PATCH /account":                                                    [OK,        OK,        OK,        OK,        OK,       OK,        NO_AUTH],
  "POST /account/password":                                            [OK,        OK,        OK,        OK,        OK,       OK,        NO_AUTH],
  "POST /account/delete":                                              [IS_OWNER,  OK,        OK,        OK,        OK,       IS_OWNER,  NO_AUTH],
  "GET /leases":                                                       [OK,        OK,        OK,        OK,        OK,       OK,        NO_AUTH],
  "POST /leases":                                                      [OK,        OK,        OK,        OK,        OK,       OK,        NO_AUTH],
  "POST /leases/join":                                                 [OK,        OK,        OK,        OK,        OK,       OK,        NO_AUTH],
  "POST /leases/join, code older than the removal":                    [OK,        OK,        OK,        OK,        BAD_CODE, OK,        NO_AUTH],
  "POST /sync":                                                        [OK,        OK,        OK,        OK,        OK,       OK,        NO_AUTH],

  "POST /leases/:leaseId/delete":                                      [OK,        FORBIDDEN, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "POST /leases/:leaseId/invites":                                     [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "DELETE /leases/:leaseId/invites/:inviteId":                         [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "DELETE /leases/:leaseId/invites/:inviteId, foreign inviteId":       [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "GET /leases/:leaseId/subscription":                                 [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "POST /leases/:leaseId/subscription":                                [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "POST /leases/:leaseId/subscription, foreign receipt":               [IN_USE,    IN_USE,    FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],

  "WebSocket /leases/:leaseId/events":                                 [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "GET /leases/:leaseId/changes":                                      [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "GET /leases/:leaseId/memberships":                                  [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "GET /leases/:leaseId/properties":                                   [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "GET /leases/:leaseId/stands":                                       [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "GET /leases/:leaseId/reservations":                                 [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "GET /leases/:leaseId/check-ins":                                    [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "GET /leases/:leaseId/check-ins, foreign standId":                   [EMPTY,     EMPTY,     EMPTY,     EMPTY,     REMOVED,  NOT_FOUND, NO_AUTH],
  "GET /leases/:leaseId/check-ins, foreign cursor":                    [EMPTY,     EMPTY,     EMPTY,     EMPTY,     REMOVED,  NOT_FOUND, NO_AUTH],
  "GET /leases/:leaseId/tasks":                                        [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "GET /leases/:leaseId/work-weekends":                                [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "GET /leases/:leaseId/messages":                                     [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "GET /leases/:leaseId/harvests":                                     [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "GET /leases/:leaseId/invites":                                      [OK,        OK,        EMPTY,     EMPTY,     REMOVED,  NOT_FOUND, NO_AUTH],
  // The lease's only dues and payments are someone else's, and its documents are members-only.
  "GET /leases/:leaseId/dues":                                         [OK,        OK,        EMPTY,     EMPTY,     REMOVED,  NOT_FOUND, NO_AUTH],
  "GET /leases/:leaseId/payments":                                     [OK,        OK,        EMPTY,     EMPTY,     REMOVED,  NOT_FOUND, NO_AUTH],
  "GET /leases/:leaseId/documents":                                    [OK,        OK,        OK,        EMPTY,     REMOVED,  NOT_FOUND, NO_AUTH],

  "POST /media":                                                       [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "POST /media, someone else's mediaId":                               [NOT_OWN,   NOT_OWN,   NOT_OWN,   NOT_OWN,   REMOVED,  NOT_FOUND, NO_AUTH],
  "POST /media, foreign mediaId":                                      [UNUSED,    UNUSED,    UNUSED,    UNUSED,    REMOVED,  NOT_FOUND, NO_AUTH],
  "GET /media/:leaseId/:collection/:recordId/:mediaId":                [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "GET /media/:leaseId/:collection/:recordId/:mediaId, foreign photo": [NOT_FOUND, NOT_FOUND, NOT_FOUND, NOT_FOUND, REMOVED,  NOT_FOUND, NO_AUTH],
};

// prettier-ignore
const MUTATION_ROWS: AccessTable = {
  //                                                     owner      manager    member     guest      removed   outsider   signedOut
  "checkIn.create":                                     [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "checkIn.update":                                     [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "checkIn.update, someone else's id":                  [FORBIDDEN, FORBIDDEN, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "checkIn.close":                                      [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "checkIn.close, someone else's id":                   [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],

  "property.create":                                    [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "property.update":                                    [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "stand.create":                                       [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "stand.update":                                       [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],

  "lease.update":                                       [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "lease.startNextSeason":                              [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "lease.restorePreviousSeason":                        [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "membership.changeRole":                              [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "membership.changeRole, the owner":                   [IS_OWNER,  IS_OWNER,  FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "membership.remove":                                  [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "membership.remove, the owner":                       [IS_OWNER,  IS_OWNER,  FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "membership.remove, the caller":                      [IS_OWNER,  OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "membership.transferOwnership":                       [OK,        FORBIDDEN, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "membership.setBlocked":                              [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],

  "reservation.create":                                 [OK,        OK,        OK,        FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "reservation.cancel":                                 [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "reservation.cancel, someone else's id":              [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "reservation.dismissCancellation":                    [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "reservation.dismissCancellation, someone else's id": [FORBIDDEN, FORBIDDEN, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],

  "task.create":                                        [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "task.update":                                        [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "task.delete":                                        [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "task.claim":                                         [OK,        OK,        OK,        FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "task.release":                                       [OK,        OK,        OK,        FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "task.release, someone else's id":                    [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "task.complete":                                      [OK,        OK,        OK,        FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "task.complete, someone else's id":                   [OK,        OK,        OK,        FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "task.log":                                           [OK,        OK,        OK,        FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],

  "workWeekend.create":                                 [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "workWeekend.update":                                 [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "workWeekend.delete":                                 [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "workWeekend.setRsvp":                                [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "workWeekend.setAttendance":                          [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],

  "message.create":                                     [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "message.create, an announcement":                    [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "message.delete":                                     [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "message.delete, someone else's id":                  [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "message.report":                                     [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "message.report, someone else's id":                  [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "message.dismissReports":                             [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],

  "harvest.create":                                     [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "harvest.update":                                     [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "harvest.update, someone else's id":                  [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "harvest.delete":                                     [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "harvest.delete, someone else's id":                  [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "harvest.review":                                     [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "harvestRule.update":                                 [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],

  "dues.bulkUpdate":                                    [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "dues.adjust":                                        [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "payment.create":                                     [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "payment.void":                                       [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],

  "document.create":                                    [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "document.update":                                    [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "document.delete":                                    [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
};

// prettier-ignore
const FOREIGN_ID_ROWS: AccessTable = {
  //                                               owner      manager    member     guest      removed   outsider   signedOut
  "checkIn.create, foreign standId":              [NOT_FOUND, NOT_FOUND, NOT_FOUND, NOT_FOUND, REMOVED,  NOT_FOUND, NO_AUTH],
  "checkIn.update, foreign id":                   [NOT_FOUND, NOT_FOUND, NOT_FOUND, NOT_FOUND, REMOVED,  NOT_FOUND, NO_AUTH],
  "checkIn.close, foreign id":                    [NOT_FOUND, NOT_FOUND, NOT_FOUND, NOT_FOUND, REMOVED,  NOT_FOUND, NO_AUTH],
  "property.update, foreign id":                  [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "stand.create, foreign propertyId":             [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "stand.update, foreign id":                     [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "stand.update, foreign propertyId":             [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "membership.changeRole, foreign userId":        [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "membership.remove, foreign userId":            [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "membership.transferOwnership, foreign userId": [NOT_FOUND, FORBIDDEN, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "membership.setBlocked, foreign userId":        [NOT_FOUND, NOT_FOUND, NOT_FOUND, NOT_FOUND, REMOVED,  NOT_FOUND, NO_AUTH],
  "reservation.create, foreign standId":          [NOT_FOUND, NOT_FOUND, NOT_FOUND, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "reservation.cancel, foreign id":               [NOT_FOUND, NOT_FOUND, NOT_FOUND, NOT_FOUND, REMOVED,  NOT_FOUND, NO_AUTH],
  "reservation.dismissCancellation, foreign id":  [NOT_FOUND, NOT_FOUND, NOT_FOUND, NOT_FOUND, REMOVED,  NOT_FOUND, NO_AUTH],
  "task.create, foreign standId":                 [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "task.create, foreign assigneeId":              [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "task.update, foreign id":                      [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "task.update, foreign standId":                 [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "task.update, foreign assigneeId":              [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "task.delete, foreign id":                      [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "task.claim, foreign id":                       [NOT_FOUND, NOT_FOUND, NOT_FOUND, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "task.release, foreign id":                     [NOT_FOUND, NOT_FOUND, NOT_FOUND, NOT_FOUND, REMOVED,  NOT_FOUND, NO_AUTH],
  "task.complete, foreign id":                    [NOT_FOUND, NOT_FOUND, NOT_FOUND, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "task.log, foreign standId":                    [NOT_FOUND, NOT_FOUND, NOT_FOUND, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "workWeekend.update, foreign id":               [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "workWeekend.delete, foreign id":               [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "workWeekend.setRsvp, foreign id":              [NOT_FOUND, NOT_FOUND, NOT_FOUND, NOT_FOUND, REMOVED,  NOT_FOUND, NO_AUTH],
  "workWeekend.setAttendance, foreign id":        [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "workWeekend.setAttendance, foreign userId":    [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "message.delete, foreign id":                   [NOT_FOUND, NOT_FOUND, NOT_FOUND, NOT_FOUND, REMOVED,  NOT_FOUND, NO_AUTH],
  "message.report, foreign id":                   [NOT_FOUND, NOT_FOUND, NOT_FOUND, NOT_FOUND, REMOVED,  NOT_FOUND, NO_AUTH],
  "message.dismissReports, foreign id":           [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "harvest.create, foreign standId":              [NOT_FOUND, NOT_FOUND, NOT_FOUND, NOT_FOUND, REMOVED,  NOT_FOUND, NO_AUTH],
  "harvest.update, foreign id":                   [NOT_FOUND, NOT_FOUND, NOT_FOUND, NOT_FOUND, REMOVED,  NOT_FOUND, NO_AUTH],
  "harvest.update, foreign standId":              [NOT_FOUND, NOT_FOUND, NOT_FOUND, NOT_FOUND, REMOVED,  NOT_FOUND, NO_AUTH],
  "harvest.delete, foreign id":                   [NOT_FOUND, NOT_FOUND, NOT_FOUND, NOT_FOUND, REMOVED,  NOT_FOUND, NO_AUTH],
  "harvest.review, foreign id":                   [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "dues.adjust, foreign userId":                  [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "payment.create, foreign userId":               [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "payment.void, foreign id":                     [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "document.create, foreign standId":             [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "document.update, foreign id":                  [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "document.update, foreign standId":             [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "document.delete, foreign id":                  [NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],

  // Ids are scoped to their lease, so these create a second record and overwrite nothing.
  "checkIn.create, foreign id":                   [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "property.create, foreign id":                  [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "stand.create, foreign id":                     [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "reservation.create, foreign id":               [OK,        OK,        OK,        FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "task.create, foreign id":                      [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "task.log, foreign id":                         [OK,        OK,        OK,        FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "workWeekend.create, foreign id":               [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "message.create, foreign id":                   [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "harvest.create, foreign id":                   [OK,        OK,        OK,        OK,        REMOVED,  NOT_FOUND, NO_AUTH],
  "payment.create, foreign id":                   [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
  "document.create, foreign id":                  [OK,        OK,        FORBIDDEN, FORBIDDEN, REMOVED,  NOT_FOUND, NO_AUTH],
};

export const ACCESS_TABLE = {
  ...ROUTE_ROWS,
  ...MUTATION_ROWS,
  ...FOREIGN_ID_ROWS,
};
