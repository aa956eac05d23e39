import { screen, userEvent } from "@testing-library/react-native";
import {
  createBoard,
  createDispatchJob,
} from "../../../../test/factories/dispatch";
import { mockRoute } from "../../../../test/support/mock-api";
import { createMockDeviceAdapters } from "../../../../test/support/mock-device-adapters";
import { renderDispatcherScreen } from "../../../../test/support/render-dispatcher-screen";
import { BoardScreen } from "./BoardScreen";

const PHONES = { operator: "3035550142", mechanic: "3035550177" };

it.each([
  ["mechanic", "mechanic_late"],
  ["operator", "unpaid"],
])(
  "calls the %s when the top-priority job's reason is %s",
  async (party, reason) => {
    const job = createDispatchJob({
      contactPhone: PHONES.operator,
      mechanicPhone: PHONES.mechanic,
      attentionItems: [{ reason, since: "2027-01-09T16:00:00.000Z" }],
    });
    const deviceAdapters = createMockDeviceAdapters();
    mockRoute("GET /dispatch/jobs", createBoard([job]));
    renderDispatcherScreen(<BoardScreen />, { deviceAdapters });

    await userEvent.press(await screen.findByText(`Call ${party}`));

    expect(deviceAdapters.externalApps.startCall).toHaveBeenCalledWith(
      PHONES[party],
    );
  },
);
