import {
  allowBlank,
  createHoursSchema,
  createMoneySchema,
  createTextSchema,
} from "./field-schemas";

function getErrorMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

describe("money", () => {
  const moneySchema = createMoneySchema({ min: 1_00, max: 50_000_00 });

  it.each([
    ["800", 80_000],
    ["$800", 80_000],
    [" $ 800 ", 80_000],
    ["800 USD", 80_000],
    ["800.00", 80_000],
    ["800.", 80_000],
    ["1,500", 150_000],
    ["1 500", 150_000],
    ["1\u202F500", 150_000],
    ["12,50", 1_250],
    ["125.25", 12_525],
    ["1,500.5", 150_050],
    ["1.500,25", 150_025],
  ])("parses %j as %i cents", (text, expectedCents) => {
    expect(moneySchema.parse(text)).toBe(expectedCents);
  });

  it.each([
    ["", "Enter an amount"],
    ["1.500", "Use at most two decimals. Write thousands as 1,500"],
    ["12.345", "Use at most two decimals. Write thousands as 1,500"],
    ["1e3", "Use digits only, such as 1,500 or 12.50"],
    ["1,50,0", "Use digits only, such as 1,500 or 12.50"],
    [".", "Use digits only, such as 1,500 or 12.50"],
    ["-5", "The amount cannot be negative"],
    ["50,000.01", "Enter an amount from $1 to $50,000"],
  ])("rejects %j with %j", (text, expectedMessage) => {
    expect(getErrorMessage(moneySchema, text)).toBe(expectedMessage);
  });
});

describe("hours", () => {
  const hoursSchema = createHoursSchema({ min: 0.1, max: 200 });

  it.each([
    ["2.5", 2.5],
    ["2,5", 2.5],
    [".5", 0.5],
    ["2.50", 2.5],
    ["3 h", 3],
    ["3 hours", 3],
  ])("parses %j as %d", (text, expectedHours) => {
    expect(hoursSchema.parse(text)).toBe(expectedHours);
  });

  it.each([
    ["2.25", "Use tenths of an hour, such as 2.2 or 2.3"],
    ["2:30", "Use digits only, such as 2.5"],
    ["200.1", "Enter 0.1 to 200 hours"],
  ])("rejects %j with %j", (text, expectedMessage) => {
    expect(getErrorMessage(hoursSchema, text)).toBe(expectedMessage);
  });
});

describe("text", () => {
  const textSchema = createTextSchema({ min: 1, max: 3 }, "Required");

  it("counts an emoji as one character", () => {
    expect(textSchema.parse("🔧🔧🔧")).toBe("🔧🔧🔧");
  });

  it("rejects only spaces", () => {
    expect(getErrorMessage(textSchema, "   ")).toBe("Required");
  });

  it("rejects only invisible characters", () => {
    expect(getErrorMessage(textSchema, "\u200b\u3164\u200b")).toBe("Required");
  });

  it("parses only spaces as null when the field may be blank", () => {
    expect(allowBlank(textSchema).parse("   ")).toBeNull();
  });
});
