import { waitFor } from "@testing-library/react-native";
import { mockRoute } from "../../test/support/mock-api";
import { createMockDeviceAdapters } from "../../test/support/mock-device-adapters";
import { renderHookWithProviders } from "../../test/support/render";
import { queryClient } from "../api/query-client";
import { usePushRegistration } from "./usePushRegistration";

it.each([
  [{ token: "push-token", platform: "ios" }, "granted"],
  [{ token: null }, "denied"],
  [{ token: null }, "undetermined"],
])(
  "registers %j when the permission is %s",
  async (expectedBody, permission) => {
    const putPushToken = mockRoute("PUT /me/push-token");
    const deviceAdapters = createMockDeviceAdapters();
    deviceAdapters.notifications.getPermission.mockResolvedValue(permission);

    renderHookWithProviders(usePushRegistration, { deviceAdapters });

    await waitFor(() =>
      expect(putPushToken.mock.calls).toEqual([[{ body: expectedBody }]]),
    );
  },
);

it("keeps the registered token when fetching one fails", async () => {
  const putPushToken = mockRoute("PUT /me/push-token");
  const deviceAdapters = createMockDeviceAdapters();
  const { getPushToken } = deviceAdapters.notifications;
  getPushToken.mockResolvedValue(null);

  renderHookWithProviders(usePushRegistration, { deviceAdapters });
  await waitFor(() => expect(getPushToken).toHaveBeenCalled());
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(putPushToken).not.toHaveBeenCalled();
});
