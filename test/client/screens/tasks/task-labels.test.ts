import { getDueStatus } from "@/screens/tasks/task-labels";

test.each([
  ["2027-10-31", "Overdue 1 day"],
  ["2027-11-01", "Due today"],
  ["2027-11-02", "Due tomorrow"],
  ["2027-11-13", "Due Sat, Nov 13"],
])("on 2027-11-01 a dueDate of %s reads %s", (dueDate, expectedLabel) => {
  expect(getDueStatus(dueDate, "2027-11-01").label).toBe(expectedLabel);
});
