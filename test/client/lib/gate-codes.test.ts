import { parseGateText } from "@/lib/gate-codes";

describe("parseGateText", () => {
  test("reads a short first line as the code", () => {
    expect(parseGateText("0826#\n\nSpin the dials.")).toEqual({
      code: "0826#",
      notes: "Spin the dials.",
    });
  });

  test("finds no code in a sentence", () => {
    const body = "The key is under the second cattle guard.";

    expect(parseGateText(body)).toEqual({ code: null, notes: body });
  });
});
