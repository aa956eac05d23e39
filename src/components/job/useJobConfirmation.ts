import { useState } from "react";
import { getProblem } from "../../api/errors";
import type { SheetRefusal } from "../ui/ConfirmSheet";

interface JobConfirmation {
  /** Calls `sendCommand` with the version that was on screen when the sheet opened. */
  confirmCommand: (
    sendCommand: (expectedVersion: number) => Promise<unknown>,
  ) => Promise<void>;
  /** Says what changed behind the sheet, until it opens again. */
  refusal: SheetRefusal | undefined;
}

/** For a sheet that covers the job while the user decides. `refusalTitle` says what was not done. */
export function useJobConfirmation(
  jobVersion: number,
  isOpen: boolean,
  refusalTitle: string,
): JobConfirmation {
  const [wasOpen, setWasOpen] = useState(isOpen);
  const [shownVersion, setShownVersion] = useState(jobVersion);
  const [refusal, setRefusal] = useState<SheetRefusal>();

  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) {
      setShownVersion(jobVersion);
      setRefusal(undefined);
    }
  }

  async function confirmCommand(
    sendCommand: (expectedVersion: number) => Promise<unknown>,
  ): Promise<void> {
    try {
      await sendCommand(shownVersion);
    } catch (error) {
      const problem = getProblem(error);
      if (problem?.code === "job_changed") {
        setRefusal({
          title: refusalTitle,
          message: problem.title,
          dismissLabel: "Review job",
        });
      }
      throw error;
    }
  }

  return { confirmCommand, refusal };
}
