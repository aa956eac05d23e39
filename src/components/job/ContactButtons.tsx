import type { ReactElement } from "react";
import type { Job } from "../../api/generated";
import { useDeviceAdapters } from "../../device/device-adapters";
import { useSheet } from "../../hooks/useSheet";
import { useCurrentUser } from "../../session/current-user";
import { formatPhoneNumber } from "../../utils/text";
import { ChatButton } from "../chat/ChatButton";
import { Button, ButtonRow, Sheet, Text } from "../ui";

interface CallButtonProps {
  phone: string;
  label?: string;
  accessibilityLabel?: string;
  variant?: "primary" | "secondary";
}

/** Shares the width of a `ButtonRow`. Shows the number when the device cannot start a call. */
export function CallButton({
  phone,
  label = "Call",
  variant = "secondary",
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
        variant={variant}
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
  const { role } = useCurrentUser();
  const phone = role === "operator" ? job.mechanicPhone : job.contactPhone;

  if (job.mechanicId === null || !job.allowedActions.includes("open_chat")) {
    return null;
  }

  return (
    <ButtonRow>
      <ChatButton
        jobId={job.id}
        mechanicId={job.mechanicId}
        label="Chat"
        fill
      />
      {phone !== null && <CallButton phone={phone} />}
    </ButtonRow>
  );
}
