import type { ReactElement } from "react";
import type { Job } from "../../api/generated";
import { Row, StatusBadge } from "../ui";

/** Renders nothing unless the job's bill is charged automatically. */
export function CardOnFileBadge({
  job,
}: {
  job: Pick<Job, "hasCardOnFile">;
}): ReactElement | null {
  return job.hasCardOnFile ? (
    <Row>
      <StatusBadge label="Card on file" tone="success" icon="card" />
    </Row>
  ) : null;
}
