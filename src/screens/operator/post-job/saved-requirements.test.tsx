import { screen, userEvent } from "@testing-library/react-native";
import { mockRoute } from "../../../../test/support/mock-api";
import { renderScreen } from "../../../../test/support/render-screen";
import { usePostJobDraftStore } from "../../../store/post-job-draft";
import { PostJobScreen } from "./PostJobScreen";

const requiredQualifications = ["drug_testing_program"];

function renderPostJob(params) {
  mockRoute("GET /airports/recent", { items: [], nextCursor: null });
  mockRoute("GET /aircraft", {
    items: [
      {
        id: "aircraft-1",
        tailNumber: "N412KA",
        aircraftType: "King Air",
        requiredQualifications,
      },
      {
        id: "aircraft-2",
        tailNumber: "N172SP",
        aircraftType: "Cessna 172",
        requiredQualifications: [],
      },
    ],
    nextCursor: null,
  });
  renderScreen(PostJobScreen, params);
}

function getDraftRequirements() {
  return usePostJobDraftStore.getState().draft.values.requiredQualifications;
}

beforeEach(() => usePostJobDraftStore.setState({ draft: null }));

it("fills in the requirements of the picked aircraft", async () => {
  renderPostJob();

  await userEvent.press(await screen.findByText("N412KA"));

  expect(getDraftRequirements()).toEqual(requiredQualifications);
});

it("fills them in for a tail number that is typed", async () => {
  renderPostJob();
  await screen.findByText("N412KA");
  await userEvent.press(screen.getByText("Another tail number"));

  await userEvent.paste(screen.getByLabelText("Tail number"), "n-412ka");

  expect(getDraftRequirements()).toEqual(requiredQualifications);
});

it("drops them when another aircraft is picked", async () => {
  renderPostJob({ tailNumber: "N412KA" });

  await userEvent.press(await screen.findByText("N172SP"));

  expect(getDraftRequirements()).toEqual([]);
});
