import { formatMoney } from "@shared/lib/number-format";

test.each([
  [0, "$0"],
  [5, "$0.05"],
  [30_000, "$300"],
  [120_050, "$1,200.50"],
  [100_000_000, "$1,000,000"],
  [-1_999, "-$19.99"],
])("formats %i cents as %s", (amountCents, expectedText) => {
  expect(formatMoney(amountCents)).toBe(expectedText);
});
