import { useEffect, useEffectEvent, useRef } from "react";
import type { Aircraft } from "../../../../api/generated";
import { createTailNumberKey } from "../../../../components/aircraft/aircraft-fields";
import type { FormSectionProps } from "../post-job-schema";

/** When another saved aircraft is picked or typed, its requirements replace those that the previous one brought. */
export function useSavedRequirements(
  { form, values }: FormSectionProps,
  savedAircraft: Aircraft[] = [],
): void {
  const tailNumberKey = createTailNumberKey(values.tailNumber);
  const previousKey = useRef(tailNumberKey);

  function getRequirements(key: string): Aircraft["requiredQualifications"] {
    return (
      savedAircraft.find(
        ({ tailNumber }) => createTailNumberKey(tailNumber) === key,
      )?.requiredQualifications ?? []
    );
  }

  const replaceRequirements = useEffectEvent((key: string) => {
    if (key === previousKey.current) {
      return;
    }

    const previousRequirements = getRequirements(previousKey.current);
    const jobRequirements = values.requiredQualifications.filter(
      (item) => !previousRequirements.includes(item),
    );
    previousKey.current = key;
    form.setValue(
      "requiredQualifications",
      [...new Set([...jobRequirements, ...getRequirements(key)])],
      { shouldDirty: true },
    );
  });

  useEffect(() => replaceRequirements(tailNumberKey), [tailNumberKey]);
}
