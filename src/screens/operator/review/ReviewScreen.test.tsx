import { screen, userEvent } from "@testing-library/react-native";
import { createMatchedJob } from "../../../../test/factories/jobs";
import {
  createNetworkError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { renderScreen } from "../../../../test/support/render-screen";
import { ReviewScreen } from "./ReviewScreen";

async function renderReviewForm() {
  mockRoute(
    "GET /jobs/job-1",
    createMatchedJob({ status: "paid", allowedActions: ["review"] }),
  );
  renderScreen(ReviewScreen, { jobId: "job-1" });

  await screen.findByText("How did Dana Ortiz do?");
}

it("requires a rating", async () => {
  await renderReviewForm();

  await userEvent.press(screen.getByRole("button", { name: "Submit review" }));

  expect(await screen.findByText("Choose 1 to 5 stars")).toBeOnTheScreen();
});

it("sends the same review on Retry after a network failure", async () => {
  const reviewRoute = mockRoute("POST /jobs/job-1/review").mockRejectedValue(
    createNetworkError(),
  );
  await renderReviewForm();
  await userEvent.press(screen.getByRole("radio", { name: "4 stars" }));
  await userEvent.paste(screen.getByLabelText("Comment (optional)"), "On time");
  await userEvent.press(screen.getByRole("button", { name: "Submit review" }));

  await userEvent.press(await screen.findByRole("button", { name: "Retry" }));

  expect(reviewRoute).toHaveBeenNthCalledWith(2, {
    body: { stars: 4, text: "On time" },
  });
});
