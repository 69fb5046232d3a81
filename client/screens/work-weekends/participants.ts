import { sortMembershipsByName } from "@/lib/name-order";
import { listActiveMemberships } from "@shared/lib/record-lookup";
import type { LocalDate } from "@shared/records/base";
import type { Membership } from "@shared/records/membership";
import type { RsvpAnswer, WorkWeekend } from "@shared/records/work-weekend";

import { isUpcoming } from "./work-weekend-lists";

/** Returns the active members, and any removed member in `attendeeIds`. */
export function listMembersByName(
  memberships: Membership[],
  attendeeIds: string[] = [],
): Membership[] {
  return sortMembershipsByName(memberships).filter(
    ({ status, userId }) => status === "active" || attendeeIds.includes(userId),
  );
}

/** Returns the active members who gave `answer` or, if it is undefined, none. */
function listRespondents(
  { rsvps }: WorkWeekend,
  memberships: Membership[],
  answer: RsvpAnswer | undefined,
): Membership[] {
  return listActiveMemberships(memberships).filter(
    ({ userId }) => rsvps[userId] === answer,
  );
}

/** Returns "4 coming · 1 maybe" for an upcoming work weekend and "5 came" for a past one. */
export function formatHeadcount(
  workWeekend: WorkWeekend,
  memberships: Membership[],
  today: LocalDate,
): string {
  if (!isUpcoming(workWeekend, today)) {
    const attendeeCount = workWeekend.attended.length;
    return attendeeCount === 0
      ? "Attendance not marked"
      : `${attendeeCount} came`;
  }
  const yesCount = listRespondents(workWeekend, memberships, "yes").length;
  const maybeCount = listRespondents(workWeekend, memberships, "maybe").length;
  if (maybeCount > 0) return `${yesCount} coming · ${maybeCount} maybe`;
  return yesCount === 0 ? "Nobody coming yet" : `${yesCount} coming`;
}

interface ParticipantSection {
  /** Also the section's title. */
  key: string;
  data: Membership[];
}

/** Groups by attendance once a past work weekend has any, and otherwise by answer. Omits empty groups. */
export function groupParticipants(
  workWeekend: WorkWeekend,
  memberships: Membership[],
  today: LocalDate,
): ParticipantSection[] {
  const { attended } = workWeekend;
  const members = listMembersByName(memberships, attended);
  const isPast = !isUpcoming(workWeekend, today);
  const sections =
    isPast && attended.length > 0
      ? [
          {
            key: "Came",
            data: members.filter(({ userId }) => attended.includes(userId)),
          },
          {
            key: "Didn't come",
            data: members.filter(({ userId }) => !attended.includes(userId)),
          },
        ]
      : [
          {
            key: isPast ? "Said yes" : "Coming",
            data: listRespondents(workWeekend, members, "yes"),
          },
          {
            key: "Maybe",
            data: listRespondents(workWeekend, members, "maybe"),
          },
          {
            key: isPast ? "Said no" : "Not coming",
            data: listRespondents(workWeekend, members, "no"),
          },
          {
            key: "No answer",
            data: listRespondents(workWeekend, members, undefined),
          },
        ];
  return sections.filter(({ data }) => data.length > 0);
}

interface AttendanceCount extends Pick<
  Membership,
  "userId" | "displayName" | "role"
> {
  attendedCount: number;
  lastAttendedOn: LocalDate | undefined;
}

/** Returns the highest count first, and a guest only if they attended. `workWeekends` must be oldest first. */
export function countAttendance(
  workWeekends: WorkWeekend[],
  memberships: Membership[],
): AttendanceCount[] {
  return listMembersByName(memberships)
    .map(({ userId, displayName, role }) => {
      const dates = workWeekends
        .filter(({ attended }) => attended.includes(userId))
        .map(({ date }) => date);
      return {
        userId,
        displayName,
        role,
        attendedCount: dates.length,
        lastAttendedOn: dates.at(-1),
      };
    })
    .filter(({ role, attendedCount }) => role !== "guest" || attendedCount > 0)
    .sort((first, second) => second.attendedCount - first.attendedCount);
}
