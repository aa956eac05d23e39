import { createOperator } from "../factories/accounts";
import {
  advanceJob,
  createMatchedBudgetJob,
  createPostedOpenJob,
} from "../factories/jobs";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  findButton,
  findText,
  tapButton,
} from "../support/page-actions";

test("list, detail, edit and remove", async ({ server, openApp }) => {
  const { operator } = await advanceJob(
    await createMatchedBudgetJob(server, { budgetCents: 5_000_000 }),
    "paid",
  );
  await operator.api.post("/aircraft", {
    tailNumber: "VP-CAB1234",
    aircraftType: "De Havilland Canada DHC-6 Twin Otter Series 400 on floats",
  });
  await createPostedOpenJob(server, {
    operator,
    airportIcao: "KAPA",
    problem: "Flat left main tire",
  });

  const page = await openApp(operator, "/aircraft");
  await expect(findText(page, "2 saved")).toBeVisible();
  await captureScreen(page, "aircraft/list");

  await tapButton(page, /VP-CAB1234/);
  await expect(
    page.getByRole("heading", { name: "No jobs yet" }),
  ).toBeVisible();
  await captureScreen(page, "aircraft/detail-empty");

  await tapButton(page, "Back");
  await tapButton(page, /N412KA/);
  await expect(findText(page, "Flat left main tire")).toBeVisible();
  await captureScreen(page, "aircraft/detail");

  await tapButton(page, "More actions");
  await tapButton(page, "Edit aircraft");
  await expect(findButton(page, "Save")).toBeVisible();
  await captureScreen(page, "aircraft/edit");

  await tapButton(page, "Close");
  await disconnectNetwork(page);
  await tapButton(page, "More actions");
  await tapButton(page, "Remove aircraft");
  await tapButton(page, "Remove");
  await expect(findButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "aircraft/remove-offline");
});

test("empty, and an invalid form", async ({ server, openApp }) => {
  const operator = await createOperator(server);
  const page = await openApp(operator, "/aircraft");
  await expect(findText(page, "No aircraft yet")).toBeVisible();
  await captureScreen(page, "aircraft/empty");

  await tapButton(page, "Add aircraft");
  await tapButton(page, "Save");
  await expect(findText(page, "Enter the tail number")).toBeVisible();
  await captureScreen(page, "aircraft/add-invalid");
});
