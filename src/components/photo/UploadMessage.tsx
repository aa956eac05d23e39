import type { ReactElement } from "react";
import { getProblem, isNetworkError } from "../../api/errors";
import { FieldMessage } from "../ui";

/** The line under a photo field: why a photo is not uploaded or, with no failed upload, the field's `error`. */
export function UploadMessage({
  uploadError,
  error,
}: {
  uploadError: Error | null;
  error: string | undefined;
}): ReactElement {
  if (isNetworkError(uploadError)) {
    return <FieldMessage hint="Photos upload as soon as you have a signal." />;
  }

  const uploadFailure =
    uploadError &&
    (getProblem(uploadError)?.title ??
      "A photo did not upload. Retry it or remove it.");
  return <FieldMessage error={uploadFailure ?? error} />;
}
