import { onlineManager } from "@tanstack/react-query";
import { act } from "@testing-library/react-native";
import { createServerError, mockRoute } from "../../test/support/mock-api";
import "../../test/support/outbox";
import { renderHookWithProviders } from "../../test/support/render";
import { advanceTime } from "../../test/support/timers";
import { enqueueRead, useReadDelivery } from "./unsent-reads";

const chat = { jobId: "job-1", mechanicId: "mechanic-1" };

let readRoute;

beforeEach(() => {
  jest.useFakeTimers();
  readRoute = mockRoute("POST /jobs/job-1/messages/read");
});

it("sends the furthest position that was read offline after a reconnect", async () => {
  onlineManager.setOnline(false);
  await enqueueRead({ ...chat, sequence: 4 });
  await enqueueRead({ ...chat, sequence: 7 });
  renderHookWithProviders(useReadDelivery);

  act(() => onlineManager.setOnline(true));
  await advanceTime(1_000);

  expect(readRoute.mock.calls).toMatchObject([[{ body: { sequence: 7 } }]]);
});

it("repeats a failed request", async () => {
  readRoute.mockRejectedValueOnce(createServerError());
  await enqueueRead({ ...chat, sequence: 4 });
  renderHookWithProviders(useReadDelivery);

  await advanceTime(15_000);

  expect(readRoute).toHaveBeenCalledTimes(2);
});
