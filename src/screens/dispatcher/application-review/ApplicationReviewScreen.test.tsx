import { act, screen, userEvent } from "@testing-library/react-native";
import { Image } from "expo-image";
import { createDispatchMechanic } from "../../../../test/factories/dispatch";
import {
  createProblemError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { createMockDeviceAdapters } from "../../../../test/support/mock-device-adapters";
import { renderDispatcherScreen } from "../../../../test/support/render-dispatcher-screen";
import { refreshQueries } from "../../../api/query-client";
import { queryKeys } from "../../../api/query-keys";
import { ApplicationReviewScreen } from "./ApplicationReviewScreen";

const MECHANIC_ROUTE = "GET /dispatch/mechanics/mechanic-1";

async function renderReview(values, options) {
  mockRoute(MECHANIC_ROUTE, createDispatchMechanic(values));
  renderDispatcherScreen(
    <ApplicationReviewScreen
      route={{ params: { mechanicId: "mechanic-1" } }}
    />,
    options,
  );
  await screen.findByText("Dana Marie Ortiz");
}

function loadImages() {
  for (const image of screen.UNSAFE_getAllByType(Image)) {
    act(() => image.props.onLoad());
  }
}

function failIdImage() {
  act(() => screen.UNSAFE_getAllByType(Image)[0].props.onError());
}

async function confirmChecks(checkCount) {
  loadImages();
  for (const checkbox of screen.getAllByRole("checkbox").slice(0, checkCount)) {
    await userEvent.press(checkbox);
  }
}

it("disables Approve while one check is missing", async () => {
  await renderReview();

  await confirmChecks(2);

  expect(screen.getByRole("button", { name: "Approve" })).toBeDisabled();
});

it("disables Approve until a checked qualification's document has loaded", async () => {
  const qualification = "liability_insurance";
  await renderReview({
    status: "approved",
    pendingQualifications: [qualification],
    pendingDocuments: [
      { qualification, photoKey: "document-1", expiresOn: "2027-03-31" },
    ],
  });

  await userEvent.press(screen.getByRole("checkbox"));

  expect(screen.getByRole("button", { name: "Approve" })).toBeDisabled();
});

it("names a declared qualification that the approval would omit", async () => {
  await renderReview({ pendingQualifications: ["inspection_authorization"] });

  await confirmChecks(3);

  expect(
    screen.getByText("Approving without: Inspection Authorization"),
  ).toBeOnTheScreen();
});

it("clears the checks for a new application version", async () => {
  await renderReview();
  await confirmChecks(3);
  mockRoute(MECHANIC_ROUTE, createDispatchMechanic({ applicationVersion: 2 }));

  refreshQueries(queryKeys.dispatch);
  await userEvent.press(await screen.findByText("Review again"));

  expect(screen.getAllByRole("checkbox", { checked: false })).toHaveLength(3);
});

it("disables Approve when an ID image fails to load", async () => {
  await renderReview();
  await confirmChecks(3);

  failIdImage();

  expect(screen.getByRole("button", { name: "Approve" })).toBeDisabled();
});

it("enables Approve once a retried ID image has loaded", async () => {
  await renderReview();
  await confirmChecks(3);
  failIdImage();

  await userEvent.press(screen.getByLabelText("Retry Government ID"));
  loadImages();

  expect(screen.getByRole("button", { name: "Approve" })).toBeEnabled();
});

it("offers a new review when a rejected mechanic resubmits", async () => {
  await renderReview();
  const rejectedMechanic = createDispatchMechanic({
    status: "rejected",
    allowedActions: [],
  });
  mockRoute("POST /dispatch/mechanics/mechanic-1/reject", rejectedMechanic);
  mockRoute(MECHANIC_ROUTE, rejectedMechanic);
  await userEvent.press(screen.getByRole("button", { name: "Reject" }));
  await userEvent.paste(screen.getByLabelText("Reason"), "Too blurry.");
  await userEvent.press(screen.getByText("Reject application"));
  await screen.findByText(/has been notified/);
  mockRoute(MECHANIC_ROUTE, createDispatchMechanic({ applicationVersion: 2 }));

  refreshQueries(queryKeys.dispatch);

  expect(await screen.findByText("Review again")).toBeOnTheScreen();
  expect(screen.queryByText(/has been notified/)).toBeNull();
});

it("disables the cache for the ID and the selfie", async () => {
  await renderReview();

  const cachePolicies = screen
    .UNSAFE_getAllByType(Image)
    .map((image) => image.props.cachePolicy);

  expect(cachePolicies).toEqual(["none", "none"]);
});

it("does not load an approved mechanic's ID images by default", async () => {
  await renderReview({ status: "approved", allowedActions: ["suspend"] });

  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(0);
});

it("warns of a certificate number retained from a deleted account", async () => {
  await renderReview({
    duplicateCertificate: { mechanics: [], isRetained: true },
  });

  expect(
    screen.getByText(/deleted their account while suspended/),
  ).toBeOnTheScreen();
});

it("shows the FAA URL when no browser can open it", async () => {
  const deviceAdapters = createMockDeviceAdapters();
  deviceAdapters.externalApps.openWebPage.mockRejectedValue(
    new Error("no URL handler"),
  );
  await renderReview({}, { deviceAdapters });

  await userEvent.press(screen.getByText("Open FAA airmen inquiry"));

  expect(await screen.findByText(/registry\.faa\.gov/)).toBeOnTheScreen();
});

describe("after another dispatcher's rejection", () => {
  const title =
    "Alex Kim already rejected this application, so your decision was not saved.";

  function mockEarlierRejection(action) {
    mockRoute(
      MECHANIC_ROUTE,
      createDispatchMechanic({
        status: "rejected",
        rejectReason: "The ID has expired.",
        allowedActions: [],
      }),
    );
    mockRoute(
      `POST /dispatch/mechanics/mechanic-1/${action}`,
    ).mockRejectedValue(
      createProblemError({ status: 409, code: "mechanic_rejected", title }),
    );
  }

  it("an approval says who decided, beside their reason", async () => {
    await renderReview();
    await confirmChecks(3);
    mockEarlierRejection("approve");

    await userEvent.press(screen.getByRole("button", { name: "Approve" }));

    expect(await screen.findByText(/The ID has expired/)).toBeOnTheScreen();
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it("a rejection closes its sheet and says who decided", async () => {
    await renderReview();
    await userEvent.press(screen.getByRole("button", { name: "Reject" }));
    await userEvent.paste(screen.getByLabelText("Reason"), "Too blurry.");
    mockEarlierRejection("reject");

    await userEvent.press(screen.getByText("Reject application"));

    expect(await screen.findByText(/The ID has expired/)).toBeOnTheScreen();
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.queryByText("Reject application")).toBeNull();
  });
});
