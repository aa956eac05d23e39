import { screen } from "@testing-library/react-native";
import { createJob } from "../../../../test/factories/jobs";
import { mockRoute } from "../../../../test/support/mock-api";
import { renderScreen } from "../../../../test/support/render-screen";
import { PostJobScreen } from "./PostJobScreen";

it("reposts a job with its aircraft's current type", async () => {
  mockRoute(
    "GET /jobs/job-1",
    createJob({ status: "expired", aircraftType: "King Air" }),
  );
  mockRoute("GET /aircraft", {
    items: [
      {
        id: "aircraft-1",
        tailNumber: "N412KA",
        aircraftType: "King Air 350i",
        requiredQualifications: [],
      },
    ],
    nextCursor: null,
  });
  mockRoute("GET /airports/recent", { items: [] });
  mockRoute("GET /airports/KDEN/coverage", { mechanicCount: 7 });
  mockRoute("GET /airports/KDEN/weather", { observation: null });

  renderScreen(PostJobScreen, { repostJobId: "job-1" });

  expect(
    await screen.findByRole("radio", { name: /King Air 350i/ }),
  ).toBeChecked();
});
