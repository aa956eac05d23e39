import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { ContactButtons } from "../../../components/job/ContactButtons";
import { Avatar, Card, ListRow } from "../../../components/ui";
import { InsetNote } from "./InsetNote";

export function OperatorCard({ job }: { job: Job }): ReactElement {
  return (
    <Card>
      <ListRow
        leading={<Avatar name={job.operatorName} />}
        title={job.operatorName}
        subtitle={
          job.contactName ? `At the aircraft: ${job.contactName}` : "Operator"
        }
      />
      {job.accessNote !== null && (
        <InsetNote icon="key-outline">{job.accessNote}</InsetNote>
      )}
      <ContactButtons job={job} />
    </Card>
  );
}
