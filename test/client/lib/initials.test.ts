import { getInitials } from "@/lib/initials";

test.each([
  ["Dale Walker", "DW"],
  [" ray ", "R"],
  ["Mary Jo Ortega", "MO"],
  ["Dale Walker, Jr.", "DW"],
  ["🦌 Boone", "🦌B"],
  ["", ""],
])("abbreviates %j as %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
