import type { ReactElement } from "react";
import type { ChangeRequest, Job, Price } from "../../../api/generated";
import {
  Card,
  SectionLabel,
  StateMessage,
  TotalRow,
} from "../../../components/ui";
import { useCurrentUser } from "../../../session/current-user";
import { formatCents } from "../../../utils/money";
import { ChangeRequestCard } from "./ChangeRequestCard";

function AgreedPriceCard({
  price,
  earnings,
}: {
  price: Price;
  earnings: Job["earnings"];
}): ReactElement {
  return (
    <Card>
      {earnings ? (
        <TotalRow
          label="You earned"
          value={formatCents(earnings.earnedCents)}
        />
      ) : (
        <TotalRow
          label={
            price.mechanicNetCents === undefined ? "Agreed total" : "You earn"
          }
          value={formatCents(price.mechanicNetCents ?? price.totalCents)}
        />
      )}
    </Card>
  );
}

export function ChangeHistory({
  job,
  requests,
}: {
  job: Job;
  requests: ChangeRequest[];
}): ReactElement {
  const { role } = useCurrentUser();

  if (requests.length === 0) {
    return (
      <StateMessage
        icon="swap-horizontal"
        title="No change requests"
        message={
          role === "operator"
            ? "If the work grows, the mechanic asks here first. The price never changes without your approval."
            : "If the work grows, ask for the addition before you go on. You can also reduce the bill."
        }
      />
    );
  }

  return (
    <>
      {job.price && job.status !== "cancelled" && (
        <AgreedPriceCard price={job.price} earnings={job.earnings} />
      )}
      <SectionLabel>Newest first</SectionLabel>
      {requests.map((request) => (
        <ChangeRequestCard
          key={request.id}
          request={request}
          timeZone={job.airport.timeZone}
        />
      ))}
    </>
  );
}
