import { screen, userEvent } from "@testing-library/react-native";
import { DateTime } from "luxon";
import { createMechanicProfile } from "../../../../test/factories/mechanic-profiles";
import { mockRoute } from "../../../../test/support/mock-api";
import { renderScreen } from "../../../../test/support/render-screen";
import { getQualificationStatus } from "./qualification-status";
import { QualificationDocumentScreen } from "./QualificationDocumentScreen";

const qualification = "liability_insurance";
const approval = {
  qualifications: [qualification],
  approvedQualifications: [qualification],
};

function createDocuments(validDays) {
  const expiresOn = DateTime.now().plus({ days: validDays }).toISODate();
  return [{ qualification, photoKey: "document-1", expiresOn }];
}

/** Returns the mock of the route that saves the profile. */
function renderDocumentScreen(values) {
  mockRoute("GET /mechanic/profile", createMechanicProfile(values));
  renderScreen(QualificationDocumentScreen, { qualification });
  return mockRoute("PATCH /mechanic/profile", createMechanicProfile());
}

it.each([
  ["Approved", false, { ...approval, approvedDocuments: createDocuments(40) }],
  [
    "Expires soon",
    true,
    { ...approval, approvedDocuments: createDocuments(20) },
  ],
  ["Expired", true, { approvedDocuments: createDocuments(-3) }],
  ["Document needed", true, approval],
  [
    "Under review",
    false,
    {
      ...approval,
      approvedDocuments: createDocuments(20),
      pendingDocuments: createDocuments(400),
    },
  ],
])(
  "has the status %s, with needsDocument %s",
  (label, needsDocument, values) => {
    const status = getQualificationStatus(
      createMechanicProfile(values),
      qualification,
      Date.now(),
    );

    expect(status).toMatchObject({ badge: { label }, needsDocument });
  },
);

it("sends nothing without a photo and a date", async () => {
  const updateRoute = renderDocumentScreen();

  await userEvent.press(await screen.findByText("Send for review"));

  expect(screen.getByText("Add a photo of the document")).toBeOnTheScreen();
  expect(screen.getByText("Pick the expiration date")).toBeOnTheScreen();
  expect(updateRoute).not.toHaveBeenCalled();
});

it("removes a qualification after a confirmation", async () => {
  const updateRoute = renderDocumentScreen(approval);

  await userEvent.press(await screen.findByText("Remove qualification"));
  await userEvent.press(screen.getByRole("button", { name: "Remove" }));

  expect(updateRoute.mock.lastCall[0].body).toEqual({
    removeQualifications: [qualification],
  });
});
