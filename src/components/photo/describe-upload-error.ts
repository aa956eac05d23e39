import { getProblem } from "../../api/errors";

export function describeUploadError(error: Error | null): string | undefined {
  if (!error) {
    return undefined;
  }

  return (
    getProblem(error)?.title ?? "A photo did not upload. Retry it or remove it."
  );
}
