import { memoizeByIdentity } from "@/lib/memoize";

const takeItems = memoizeByIdentity((items: string[], count: number) =>
  items.slice(0, count),
);

test("returns the same result for the same arguments, after a call with another object", () => {
  const items = ["a", "b"];
  const firstResult = takeItems(items, 1);
  takeItems(["c"], 1);

  expect(takeItems(items, 1)).toBe(firstResult);
});

test("recomputes for an equal first argument with another identity", () => {
  expect(takeItems(["a"], 1)).not.toBe(takeItems(["a"], 1));
});

test("recomputes when a later argument changes", () => {
  const items = ["a", "b"];
  takeItems(items, 1);

  expect(takeItems(items, 2)).toEqual(["a", "b"]);
});
