import { waitFor } from "@testing-library/react-native";
import { mockRoute } from "../../test/support/mock-api";
import { createMockDeviceAdapters } from "../../test/support/mock-device-adapters";
import { renderHookWithProviders } from "../../test/support/render";
import { usePushRegistration } from "./usePushRegistration";

it.each([
  ["push-token", "granted"],
  [null, "denied"],
  [null, "undetermined"],
])(
  "registers %p when the permission is %s",
  async (expectedToken, permission) => {
    const putPushToken = mockRoute("PUT /me/push-token");
    const deviceAdapters = createMockDeviceAdapters();
    deviceAdapters.notifications.getPermission.mockResolvedValue(permission);
    deviceAdapters.notifications.getPushToken.mockResolvedValue("push-token");

    renderHookWithProviders(usePushRegistration, { deviceAdapters });

    await waitFor(() =>
      expect(putPushToken.mock.calls).toEqual([
        [{ body: { token: expectedToken } }],
      ]),
    );
  },
);
