import { once } from "node:events";
import { readdir, readFile, rm } from "node:fs/promises";
import { isBuiltin } from "node:module";
import { createServer } from "node:net";
import { join } from "node:path";
import supertest from "supertest";
import typescript from "typescript";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import {
  createTemporaryDatabase,
  dropDatabase,
} from "../../dev/database-admin.ts";
import packageJson from "../../package.json" with { type: "json" };
import {
  createApplicationRequest,
  patchProfile,
  postDecision,
} from "../factories/applications.ts";
import { submitDirectPayment } from "../factories/direct-payments.ts";
import {
  advanceJob,
  createDoneJob,
  fetchJob,
  postAcceptance,
  postJob,
} from "../factories/jobs.ts";
import { submitPayment } from "../factories/payments.ts";
import { createHttpClient, getSuccessBody } from "../support/clients.ts";
import { baseUrl, config, inbox, useDelivery } from "../support/test-server.ts";
import { buildRelease, SERVER_DIRECTORY } from "./support/release.ts";

useDelivery();

const release = await buildRelease();
const distDirectory = join(release.directory, "dist");

const SETTINGS = {
  DATABASE_URL: config.databaseUrl,
  HOST: "127.0.0.1",
  PORT: "0",
  SMTP_URL: inbox.url,
  MAIL_FROM: config.mailFrom,
  PHOTO_DIRECTORY: config.photoDirectory,
  LOG_LEVEL: "info",
};

afterAll(() => rm(release.directory, { recursive: true }));

async function createEmptyDatabase() {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

describe("build output", () => {
  async function listFiles(directory) {
    const paths = await readdir(directory, { recursive: true });
    return paths.filter((path) => path.includes(".")).sort();
  }

  async function listImportedPackages(path) {
    const source = await readFile(join(distDirectory, path), "utf8");
    return typescript
      .preProcessFile(source, true, true)
      .importedFiles.map((importedFile) => importedFile.fileName)
      .filter(
        (specifier) => !specifier.startsWith(".") && !isBuiltin(specifier),
      )
      .map((specifier) => specifier.match(/^(@[^/]+\/)?[^/]+/)[0]);
  }

  it("holds the modules of src and nothing else", async () => {
    const sourcePaths = await listFiles(join(SERVER_DIRECTORY, "src"));

    expect(await listFiles(distDirectory)).toEqual(
      sourcePaths.map((path) => path.replace(/\.ts$/, ".js")),
    );
  });

  it("imports production dependencies only", async () => {
    const paths = await listFiles(distDirectory);

    const packageNames = (
      await Promise.all(paths.map(listImportedPackages))
    ).flat();

    expect(packageNames).toContain("express");
    expect(
      packageNames.filter((name) => !packageJson.dependencies[name]),
    ).toEqual([]);
  });
});

describe("npm start", () => {
  async function signIn(serverUrl, email) {
    const client = supertest(serverUrl);
    await getSuccessBody(client.post("/auth/request-code").send({ email }));
    const [code] = inbox.listEmails(email)[0].text.match(/\d{6}/);
    const { token, user } = await getSuccessBody(
      client.post("/auth/verify").send({ email, code }),
    );

    return { ...user, client: createHttpClient(token, serverUrl) };
  }

  async function signUp(serverUrl, role) {
    const user = await signIn(serverUrl, `${role}@example.com`);
    await getSuccessBody(
      user.client.put("/me/role").send({ role, displayName: "Dana Ortiz" }),
    );
    return user;
  }

  async function signUpOnDutyMechanic(serverUrl, dispatcher) {
    const mechanic = await signUp(serverUrl, "mechanic");
    const application = await createApplicationRequest(mechanic);
    await getSuccessBody(
      mechanic.client.put("/mechanic/application").send(application),
    );
    await getSuccessBody(postDecision(dispatcher, mechanic, "approve"));
    await getSuccessBody(patchProfile(mechanic, { onDuty: true }));
    return mechanic;
  }

  it("takes a job from sign-in to review on a new database", async () => {
    const settings = { ...SETTINGS, DATABASE_URL: await createEmptyDatabase() };
    await release.runScript(["db:migrate"], settings);
    await release.runScript(
      ["dispatcher:create", "--", "dispatcher@example.com", "Morgan Hale"],
      settings,
    );
    const serverUrl = await release.startServer(settings).waitForUrl();

    const dispatcher = await signIn(serverUrl, "dispatcher@example.com");
    const mechanic = await signUpOnDutyMechanic(serverUrl, dispatcher);
    const operator = await signUp(serverUrl, "operator");
    const job = await getSuccessBody(postJob(operator));
    await expect
      .poll(() =>
        inbox.listEmails(mechanic.email).map((email) => email.subject),
      )
      .toContain("N123AB at KDEN");
    await getSuccessBody(postAcceptance(mechanic, job));
    await advanceJob({ job, mechanic }, "done");
    await getSuccessBody(submitDirectPayment(mechanic, job));
    await getSuccessBody(
      operator.client.post(`/jobs/${job.id}/review`).send({ stars: 5 }),
    );

    expect(await fetchJob(mechanic, job)).toMatchObject({
      status: "paid",
      reviewStars: 5,
      earnings: { earnedCents: 80_000 },
      mechanic: { profile: { completedJobs: 1, ratingAvg: 5 } },
    });
  });

  it("lets the mechanic confirm a job that was done before the start", async () => {
    const { job, mechanic } = await createDoneJob();
    const serverUrl = await release.startServer(SETTINGS).waitForUrl();
    const client = createHttpClient(mechanic.token, serverUrl);

    const response = await submitDirectPayment({ client }, job);

    expect(response.body).toMatchObject({
      status: "captured",
      method: "direct",
    });
  });

  it("responds to a card payment with 503", async () => {
    const { job, operator } = await createDoneJob();
    const serverUrl = await release.startServer(SETTINGS).waitForUrl();
    const client = createHttpClient(operator.token, serverUrl);

    const response = await submitPayment({ job, operator: { client } });

    expect(response.status).toBe(503);
    expect(response.body.code).toBe("payments_unavailable");
  });

  it("renders a summary PDF", async () => {
    const { job, operator } = await createDoneJob();
    const serverUrl = await release.startServer(SETTINGS).waitForUrl();
    const client = createHttpClient(operator.token, serverUrl);

    const response = await client.get(`/jobs/${job.id}/summary.pdf`);

    expect(response.headers["content-type"]).toBe("application/pdf");
  });

  it("serves no dev route", async () => {
    const serverUrl = await release.startServer(SETTINGS).waitForUrl();

    const responses = await Promise.all(
      ["/dev/emails", "/dev/pushes", "/dev/accounts"].map((path) =>
        supertest(serverUrl).get(path),
      ),
    );

    expect(responses.map((response) => response.status)).toEqual([
      404, 404, 404,
    ]);
  });
});

describe("start-up failure", () => {
  /** The URL of a listener that closes every connection, as a proxy does when its database is down. */
  async function createUnavailableDatabase() {
    const listener = createServer((connection) => connection.resume().end());
    await once(listener.listen(0, "127.0.0.1"), "listening");
    onTestFinished(() => void listener.close());
    return `postgres://rampside:secret@127.0.0.1:${listener.address().port}/rampside`;
  }

  it.each([
    {
      cause: "the port is in use",
      createSettings: () => ({ PORT: new URL(baseUrl).port }),
      expectedMessage:
        /^Cannot listen on HOST and PORT: .*address already in use.*\n$/,
    },
    {
      cause: "the database is down",
      createSettings: async () => ({
        DATABASE_URL: await createUnavailableDatabase(),
      }),
      expectedMessage:
        /^Cannot connect to the database at DATABASE_URL: Connection terminated unexpectedly\n$/,
    },
    {
      cause: "the database is not migrated",
      createSettings: async () => ({
        DATABASE_URL: await createEmptyDatabase(),
      }),
      expectedMessage:
        /^The database at DATABASE_URL has 0 of .* Run "npm run db:migrate".\n$/,
    },
    {
      cause: "the photo directory is a file",
      createSettings: () => ({ PHOTO_DIRECTORY: "package.json" }),
      expectedMessage: /^Cannot write to PHOTO_DIRECTORY: .*package.json.*\n$/,
    },
  ])(
    "exits with one message when $cause",
    async ({ createSettings, expectedMessage }) => {
      const settings = { ...SETTINGS, ...(await createSettings()) };

      const { exitCode, stderr } = await release.startServer(settings).exit;

      expect(stderr).toMatch(expectedMessage);
      expect(exitCode).toBe(1);
    },
  );
});
