import { screen, userEvent } from "@testing-library/react-native";
import { createMechanicProfile } from "../../../../test/factories/mechanic-profiles";
import { createMechanicUser } from "../../../../test/factories/users";
import {
  createProblemError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { renderScreen } from "../../../../test/support/render-screen";
import { setApplicationDraft } from "../../../store/application-draft";
import { OnboardingScreen } from "./OnboardingScreen";
import { createApplicationValues } from "./application-schema";

beforeEach(() => setApplicationDraft(null));

async function renderResubmission() {
  mockRoute(
    "GET /mechanic/profile",
    createMechanicProfile({
      status: "rejected",
      fieldsRequiringReview: [],
      rejectReason: "The selfie is too dark.",
    }),
  );
  renderScreen(OnboardingScreen, undefined, { user: createMechanicUser() });
  await screen.findByText("The selfie is too dark.");
}

it("asks to wait for a photo that is still uploading", async () => {
  mockRoute("POST /photos").mockReturnValue(new Promise(() => {}));
  await renderResubmission();
  await userEvent.press(screen.getByLabelText("Remove Selfie"));
  await userEvent.press(screen.getByText("Add photo"));
  await userEvent.press(screen.getByText("Take a photo"));
  await screen.findByText("Uploading");

  await userEvent.press(screen.getByText("Resubmit application"));

  expect(
    await screen.findByText("Wait for this photo to upload"),
  ).toBeOnTheScreen();
});

it("shows the server's message under the certificate number", async () => {
  const errors = [
    { field: "certNumber", message: "Use 4 to 12 letters or digits" },
  ];
  mockRoute("PATCH /mechanic/application").mockRejectedValue(
    createProblemError({
      status: 400,
      code: "invalid_input",
      title: "Invalid",
      errors,
    }),
  );
  await renderResubmission();

  await userEvent.paste(screen.getByLabelText("Certificate number"), "12");
  await userEvent.press(screen.getByText("Resubmit application"));

  expect(
    await screen.findByHintText("Use 4 to 12 letters or digits"),
  ).toHaveDisplayValue("12");
});

it("sends only the edits of a draft from before a qualification was refused", async () => {
  const profile = createMechanicProfile({
    qualifications: ["inspection_authorization"],
    radiusNm: 25,
  });
  const initialValues = createApplicationValues(profile);
  await setApplicationDraft({
    applicationVersion: profile.applicationVersion,
    initialValues,
    values: { ...initialValues, certNumber: "7654321" },
  });
  const editRoute = mockRoute("PATCH /mechanic/application").mockRejectedValue(
    createProblemError({
      status: 503,
      code: "unavailable",
      title: "Try again",
    }),
  );
  await renderResubmission();

  await userEvent.press(screen.getByText("Resubmit application"));

  expect(editRoute.mock.lastCall[0].body).toEqual({
    certNumber: "7654321",
    addQualifications: [],
    removeQualifications: [],
  });
});
