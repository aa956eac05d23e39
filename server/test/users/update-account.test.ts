import { describe, expect, it } from "vitest";
import { createOperator } from "../factories/users.ts";

describe("PATCH /me", () => {
  it.each([
    [
      { displayName: " Nguyễn  Air " },
      { displayName: "Nguyễn Air", phone: "3035550142" },
    ],
    [{ phone: "+1 (720) 555-0199" }, { phone: "+17205550199" }],
    [{ phone: null }, { phone: null }],
    [{ notifyMessages: false }, { notifyMessages: false, notifyMoney: true }],
    [
      { role: "dispatcher", firstJobPaid: true },
      { role: "operator", firstJobPaid: false },
    ],
  ])("applies %j as %j", async (body, expected) => {
    const operator = await createOperator({ phone: "3035550142" });

    const response = await operator.client.patch("/me").send(body);

    expect(response.body).toMatchObject(expected);
  });

  it.each([
    ["displayName", "  "],
    ["phone", "555-0142"],
  ])("rejects %s %j", async (field, value) => {
    const operator = await createOperator();

    const response = await operator.client
      .patch("/me")
      .send({ [field]: value });

    expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
  });
});
