import { radiusSchema } from "./RadiusField";

it.each([
  ["10", 10],
  [" 64 ", 64],
  ["300 NM", 300],
])("parses the radius %j as %i nm", (text, expectedRadiusNm) => {
  expect(radiusSchema.parse(text)).toBe(expectedRadiusNm);
});

it.each(["", "9", "301", "50.5", "1e2", "50 km"])(
  "rejects the radius %j",
  (text) => {
    expect(radiusSchema.safeParse(text).error.issues[0].message).toBe(
      "Enter a whole number from 10 to 300 nm",
    );
  },
);
