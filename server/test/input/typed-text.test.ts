import { describe, expect, it } from "vitest";
import { createWorkingJob, postStatus } from "../factories/jobs.ts";
import { createOperator } from "../factories/users.ts";
import { emailSchema } from "../../src/http/contact-schemas.ts";

describe("email address", () => {
  it.each([
    ["a&p@example.com", "a&p@example.com"],
    ["o'brien+aog@example.com", "o'brien+aog@example.com"],
    ["ops/dispatch=1@example.aero", "ops/dispatch=1@example.aero"],
    ["\u200eDana＠Example.com ", "dana@example.com"],
    ["mailto:dana@example.com", "dana@example.com"],
    ["Dana Ortiz <dana@example.com>", "dana@example.com"],
    ["dana@müller.de", "dana@xn--mller-kva.de"],
  ])("reads %j as %s", (text, expectedEmail) => {
    expect(emailSchema.parse(text)).toBe(expectedEmail);
  });

  it.each([
    "dana@example",
    "dana..o@example.com",
    "dana@example,com",
    "dana@10.0.0.1",
    "a@example.com <b@example.com>",
  ])("refuses %j", (text) => {
    expect(emailSchema.safeParse(text).success).toBe(false);
  });
});

describe("phone number", () => {
  async function savePhone(phone) {
    const operator = await createOperator();
    return operator.client.patch("/me").send({ phone });
  }

  it.each([
    ["303/555-0142", "3035550142"],
    ["1 (303) 555–0142", "13035550142"],
    ["\u202a３０３．５５５．０１４２\u202c", "3035550142"],
    ["tel:+1-303-555-0142", "+13035550142"],
    ["+44 (0)20 7946 0958", "+442079460958"],
    ["(+49) 030 901820", "+4930901820"],
    ["011 44 20 7946 0958", "+442079460958"],
    ["0044 20 7946 0958", "+442079460958"],
    ["+39 06 6982 0000", "+390669820000"],
    ["+298 302010", "+298302010"],
  ])("stores %j as %s", async (text, expectedPhone) => {
    expect((await savePhone(text)).body.phone).toBe(expectedPhone);
  });

  it.each([
    ["555-0142", "area code"],
    ["303 555 0142 x12", "no extension"],
    ["+44 20 79", "area code"],
    ["020 7946 0958", "country code"],
    ["303-555-0142 / 720-555-0199", "one number"],
  ])("refuses %j and mentions %j", async (text, expectedAdvice) => {
    expect((await savePhone(text)).body.errors).toEqual([
      { field: "phone", message: expect.stringContaining(expectedAdvice) },
    ]);
  });
});

describe("invisible text", () => {
  it.each(["\u200b", "\u3164", "\u2800", "\ufe0f", "\u2060 \u00ad"])(
    "refuses a work summary of only %j",
    async (characters) => {
      const { job, mechanic } = await createWorkingJob();

      const response = await postStatus(mechanic, job, {
        status: "done",
        repairOutcome: "repaired",
        workSummary: characters.repeat(20),
      });

      expect(response.body.errors).toContainEqual(
        expect.objectContaining({ field: "workSummary" }),
      );
    },
  );

  it("stores an optional field of only invisible characters as null", async () => {
    const operator = await createOperator({ phone: "3035550142" });

    const response = await operator.client
      .patch("/me")
      .send({ phone: "\u200b" });

    expect(response.body.phone).toBeNull();
  });
});
