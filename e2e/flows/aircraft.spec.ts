import { createOperator } from "../factories/accounts";
import { expect, test } from "../support/fixtures";
import {
  fillField,
  findButton,
  findField,
  findText,
  tapButton,
} from "../support/page-actions";
import { findOption } from "../support/post-job-actions";

async function openCirrusDetail(server, openApp) {
  const operator = await createOperator(server);
  await operator.api.post("/aircraft", {
    tailNumber: "N88SR",
    aircraftType: "Cirrus SR22",
  });

  const page = await openApp(operator, "/aircraft");
  await tapButton(page, /N88SR/);
  return { page, operator };
}

async function selectMenuItem(page, title) {
  await tapButton(page, "More actions");
  await tapButton(page, title);
}

async function addCessna(page) {
  await tapButton(page, "Add aircraft");
  await fillField(page, "Tail number", "c–gabc");
  await fillField(page, "Aircraft type (optional)", "Cessna 172");
  await tapButton(page, "Save");
}

test("an added aircraft is listed with its normalized tail number", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createOperator(server), "/aircraft");

  await addCessna(page);

  await expect(findButton(page, /C-GABC.*Cessna 172/)).toBeVisible();
});

test("the form is empty again for the next aircraft", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createOperator(server), "/aircraft");
  await addCessna(page);

  await tapButton(page, "Add aircraft");

  await expect(findField(page, "Tail number")).toHaveValue("");
});

test("an edit is shown in the list", async ({ server, openApp }) => {
  const { page } = await openCirrusDetail(server, openApp);

  await selectMenuItem(page, "Edit aircraft");
  await fillField(page, "Aircraft type (optional)", "Cirrus SR22T");
  await tapButton(page, "Save");
  await tapButton(page, "Back");

  await expect(findButton(page, /N88SR.*Cirrus SR22T/)).toBeVisible();
});

test("an edit to a tail number that is already saved is refused", async ({
  server,
  openApp,
}) => {
  const { page, operator } = await openCirrusDetail(server, openApp);
  await operator.api.post("/aircraft", { tailNumber: "N412KA" });

  await selectMenuItem(page, "Edit aircraft");
  await fillField(page, "Tail number", "n412ka");
  await tapButton(page, "Save");

  await expect(
    findText(page, "You have already saved this tail number"),
  ).toBeVisible();
});

test("a removed aircraft leaves the list", async ({ server, openApp }) => {
  const { page } = await openCirrusDetail(server, openApp);

  await selectMenuItem(page, "Remove aircraft");
  await tapButton(page, "Remove");

  await expect(findText(page, "No aircraft yet")).toBeVisible();
});

test("removing the last of five aircraft keeps the other four", async ({
  server,
  openApp,
}) => {
  const operator = await createOperator(server);
  for (const tailNumber of ["N1AB", "N2AB", "N3AB", "N4AB", "N5AB"]) {
    await operator.api.post("/aircraft", { tailNumber });
  }
  const page = await openApp(operator, "/aircraft");
  await tapButton(page, /^N5AB/);

  await selectMenuItem(page, "Remove aircraft");
  await tapButton(page, "Remove");

  await expect(findButton(page, /^N\dAB/)).toHaveCount(4);
});

test("posting a job for an aircraft selects it", async ({
  server,
  openApp,
}) => {
  const { page } = await openCirrusDetail(server, openApp);

  await tapButton(page, "Post a job for N88SR");

  await expect(findOption(page, "N88SR")).toBeChecked();
});
