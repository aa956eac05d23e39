import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { Job } from "../../api/generated";
import { useUnreadMessageCount } from "../../api/unread-counts";
import { useDeviceAdapters } from "../../device/device-adapters";
import { useSheet } from "../../hooks/useSheet";
import { useCurrentUser } from "../../session/current-user";
import { appendUnreadCount, formatPhoneNumber } from "../../utils/text";
import { Button, ButtonRow, Sheet, Text } from "../ui";

interface CallButtonProps {
  phone: string;
  label?: string;
  accessibilityLabel?: string;
}

/** Shares the width of a `ButtonRow`. Shows the number when the device cannot start a call. */
export function CallButton({
  phone,
  label = "Call",
  accessibilityLabel,
}: CallButtonProps): ReactElement {
  const { externalApps } = useDeviceAdapters();
  const numberSheet = useSheet();

  return (
    <>
      <Button
        label={label}
        accessibilityLabel={accessibilityLabel}
        icon="call-outline"
        variant="secondary"
        fill
        onPress={() =>
          externalApps.startCall(phone).catch(numberSheet.openSheet)
        }
      />
      <Sheet title="Could not start the call" {...numberSheet.sheetProps}>
        <Text color="secondary">Dial this number from a phone.</Text>
        <Text variant="title" color="emphasis" selectable>
          {formatPhoneNumber(phone)}
        </Text>
      </Sheet>
    </>
  );
}

/** Chat and Call for the job's other party. Call is omitted when they have no phone number. */
export function ContactButtons({ job }: { job: Job }): ReactElement | null {
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const unreadCount = useUnreadMessageCount(job.id);
  const phone = role === "operator" ? job.mechanicPhone : job.contactPhone;

  if (!job.allowedActions.includes("open_chat")) {
    return null;
  }

  return (
    <ButtonRow>
      <Button
        label="Chat"
        accessibilityLabel={appendUnreadCount("Chat", unreadCount)}
        badgeCount={unreadCount}
        icon="chatbubble-outline"
        variant="secondary"
        fill
        onPress={() => navigation.navigate("Chat", { jobId: job.id })}
      />
      {phone !== null && <CallButton phone={phone} />}
    </ButtonRow>
  );
}
