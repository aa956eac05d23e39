import type { ReactElement } from "react";
import { Text } from "./Text";

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="label" color="secondary">
      {children}
    </Text>
  );
}
