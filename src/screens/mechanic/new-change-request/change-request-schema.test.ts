import { createAmountsSchema } from "./change-request-schema";

const QUOTED_PRICE = {
  hours: 3,
  labourCents: 300_00,
  calloutCents: 150_00,
  partsCents: 200_00,
};
const BUDGET_PRICE = {
  hours: null,
  labourCents: 800_00,
  calloutCents: 0,
  partsCents: 0,
};

function createLine(amountCents) {
  return { description: "Brush set", partNumber: null, amountCents };
}

function parseReduction(price, values) {
  return createAmountsSchema(price).safeParse({
    direction: "reduce",
    hours: "",
    calloutCents: "",
    lines: [],
    ...values,
  });
}

it("makes the amounts of a reduction negative", () => {
  const { data } = parseReduction(QUOTED_PRICE, {
    hours: "1.5",
    lines: [createLine(50_00)],
  });

  expect(data).toEqual({
    addHours: -1.5,
    addCalloutCents: 0,
    partsLines: [createLine(-50_00)],
  });
});

it.each([
  ["The bill has only 3 h", QUOTED_PRICE, { hours: "3.1" }],
  ["The bill has only $150.00", QUOTED_PRICE, { calloutCents: "151" }],
  [
    "The bill has only $200.00 of parts",
    QUOTED_PRICE,
    { lines: [createLine(200_01)] },
  ],
  ["The total must stay above $0", BUDGET_PRICE, { calloutCents: "800" }],
])("refuses a reduction with %j", (message, price, values) => {
  expect(parseReduction(price, values).error.issues).toMatchObject([
    { message },
  ]);
});
