import { waitFor } from "@testing-library/react-native";
import { createMechanicUser } from "../../test/factories/users";
import { mockPendingRoute } from "../../test/support/mock-api";
import { renderScreen } from "../../test/support/render-screen";
import { ChatScreen } from "./common/chat/ChatScreen";
import { JobDetailScreen } from "./operator/job-detail/JobDetailScreen";
import { PaymentScreen } from "./operator/payment/PaymentScreen";
import { PostJobScreen } from "./operator/post-job/PostJobScreen";

describe("while the job is still loading", () => {
  beforeEach(() => {
    mockPendingRoute("GET /jobs/job-1");
  });

  it.each([
    {
      name: "Job",
      route: "GET /jobs/job-1/quotes",
      component: JobDetailScreen,
      params: { jobId: "job-1" },
    },
    {
      name: "Chat",
      route: "GET /jobs/job-1/messages",
      component: ChatScreen,
      params: { jobId: "job-1", mechanicId: "mechanic-1" },
    },
    {
      name: "Payment",
      route: "GET /account/card",
      component: PaymentScreen,
      params: { jobId: "job-1" },
    },
    {
      name: "Post Job",
      route: "GET /aircraft",
      component: PostJobScreen,
      params: { repostJobId: "job-1" },
    },
  ])(
    "an operator's $name sends $route",
    async ({ route, component, params }) => {
      const handler = mockPendingRoute(route);

      renderScreen(component, params);

      await waitFor(() => expect(handler).toHaveBeenCalledTimes(1));
    },
  );

  it("a mechanic's Chat requests its messages and its conversation", async () => {
    const listMessages = mockPendingRoute("GET /jobs/job-1/messages");
    const listConversations = mockPendingRoute("GET /conversations");

    renderScreen(
      ChatScreen,
      { jobId: "job-1" },
      { user: createMechanicUser() },
    );

    await waitFor(() => expect(listMessages).toHaveBeenCalledTimes(1));
    expect(listConversations).toHaveBeenCalledTimes(1);
  });
});
