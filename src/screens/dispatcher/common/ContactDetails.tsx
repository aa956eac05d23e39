import type { ReactElement } from "react";
import { CallButton } from "../../../components/job/ContactButtons";
import { ButtonRow, ValueRow } from "../../../components/ui";
import { formatPhoneNumber } from "../../../utils/text";

interface ContactDetailsProps {
  party: "operator" | "mechanic";
  /** Null after the account has been deleted. */
  email: string | null;
  phone: string | null;
}

export function ContactDetails({
  party,
  email,
  phone,
}: ContactDetailsProps): ReactElement | null {
  if (email === null) {
    return null;
  }

  return (
    <>
      <ValueRow label="Email" value={email} />
      {phone === null ? (
        <ValueRow label="Phone" value="Not given" valueColor="secondary" />
      ) : (
        <>
          <ValueRow label="Phone" value={formatPhoneNumber(phone)} />
          <ButtonRow>
            <CallButton phone={phone} label={`Call ${party}`} />
          </ButtonRow>
        </>
      )}
    </>
  );
}
