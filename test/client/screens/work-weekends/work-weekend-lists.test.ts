import {
  listHeldWorkWeekends,
  listPastWorkWeekends,
  listUpcomingWorkWeekends,
} from "@/screens/work-weekends/work-weekend-lists";
import type { WorkWeekend } from "@shared/records/work-weekend";

const today = "2027-11-06";
const workWeekends = ["2027-11-13", "2027-07-31", today, "2027-08-01"].map(
  (date): WorkWeekend => ({
    id: date,
    leaseId: "lease",
    date,
    title: "Clear lanes",
    notes: "",
    rsvps: {},
    attended: date < today ? ["ray"] : [],
    isDeleted: false,
  }),
);

test("upcoming work weekends start with today's", () => {
  expect(listUpcomingWorkWeekends(workWeekends, today)).toMatchObject([
    { date: today },
    { date: "2027-11-13" },
  ]);
});

test("past work weekends start with the most recent", () => {
  expect(listPastWorkWeekends(workWeekends, today)).toMatchObject([
    { date: "2027-08-01" },
    { date: "2027-07-31" },
  ]);
});

test("season attendance counts only the season's marked work weekends", () => {
  const season = {
    season: "2027-28",
    seasonStart: "2027-08-01",
    seasonEnd: "2028-07-31",
  };

  expect(listHeldWorkWeekends(workWeekends, season)).toMatchObject([
    { date: "2027-08-01" },
  ]);
});
