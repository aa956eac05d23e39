import { createHash, randomUUID } from "node:crypto";
import { describe, expect, it, vi } from "vitest";
import { createPostedBudgetJob } from "../factories/jobs.ts";
import { createApprovedMechanic } from "../factories/users.ts";
import { anonymousClient } from "../support/clients.ts";
import { config, inbox, useDelivery } from "../support/test-server.ts";

useDelivery();

const ID = "6999f54c-963d-4e37-896e-bc7d88762c83";

function getOpenAppPage(to) {
  return anonymousClient.get("/open").query({ to }).expect(200);
}

function getButtonUrl({ text }) {
  return text
    .match(/<a class="button" href="([^"]*)"/)[1]
    .replace("&#x3D;", "=");
}

describe("GET /open", () => {
  it("opens the app at the job of an email's link", async () => {
    const mechanic = await createApprovedMechanic();
    const { job } = await createPostedBudgetJob();
    const [{ text }] = inbox.listEmails(mechanic.email);

    const page = await anonymousClient.get(text.match(/\/open\S*/)[0]);

    expect(getButtonUrl(page)).toBe(`rampside://jobs/${job.id}`);
  });

  it.each([
    `jobs/${ID}/chat?mechanicId=${ID}`,
    `applications/${ID}`,
    "profile/qualifications",
  ])("opens the app at %s", async (to) => {
    expect(getButtonUrl(await getOpenAppPage(to))).toBe(`rampside://${to}`);
  });

  it("is the same for a job that exists and one that does not", async () => {
    const { job } = await createPostedBudgetJob();
    const unknownId = randomUUID();

    const knownPage = await getOpenAppPage(`jobs/${job.id}`);
    const unknownPage = await getOpenAppPage(`jobs/${unknownId}`);

    expect(knownPage.text.replaceAll(job.id, unknownId)).toBe(unknownPage.text);
  });

  it.each([
    "https://example.com",
    "//example.com",
    `jobs/${ID}"><script>`,
    `jobs/${ID}/../../profile/delete`,
    "jobs/{}",
    "jobs/6999f54c",
  ])("ignores the target %s", async (to) => {
    const page = await getOpenAppPage(to);

    expect(page.text).toBe((await getOpenAppPage("")).text);
  });

  it("asks not to be indexed", async () => {
    const page = await getOpenAppPage(`jobs/${ID}`);

    expect(page.headers["x-robots-tag"]).toContain("noindex");
  });
});

describe("GET /delete-account", () => {
  it("gives the steps, and what is erased and kept", async () => {
    const page = await anonymousClient.get("/delete-account");

    expect(page.type).toBe("text/html");
    expect(page.text).toMatch(/In the app.*What is erased.*What is kept/s);
  });

  it("links to SUPPORT_EMAIL", async () => {
    vi.spyOn(config, "supportEmail", "get").mockReturnValue("help@example.com");

    const page = await anonymousClient.get("/delete-account");

    expect(page.text).toContain('href="mailto:help@example.com"');
  });
});

it.each(["/open", "/delete-account"])(
  "allows %s nothing but its own style sheet",
  async (path) => {
    const page = await anonymousClient.get(path);

    const [, styleSheet] = page.text.match(/<style>(.*)<\/style>/s);
    const hash = createHash("sha256").update(styleSheet).digest("base64");
    expect(page.headers["content-security-policy"]).toBe(
      `default-src 'none'; style-src 'sha256-${hash}'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'`,
    );
  },
);
