import { createMockDeviceAdapters } from "../../test/support/mock-device-adapters";
import { getDeviceId } from "./device-id";
import { endRevokedSession } from "./session-lifecycle";

it("keeps the deviceId across a sign-out", async () => {
  const deviceId = await getDeviceId();

  await endRevokedSession(createMockDeviceAdapters());

  expect(deviceId).toEqual(expect.any(String));
  expect(await getDeviceId()).toBe(deviceId);
});
