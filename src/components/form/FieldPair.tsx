import type { ReactElement } from "react";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { Column, Row } from "../ui";

interface FieldPairProps {
  children: [ReactElement, ReactElement];
}

/** Two fields side by side, or one below the other with large text. */
export function FieldPair({ children }: FieldPairProps): ReactElement {
  if (useIsLargeText()) {
    return <Column>{children}</Column>;
  }

  const [firstField, secondField] = children;
  return (
    <Row align="flex-start">
      <Column fill>{firstField}</Column>
      <Column fill>{secondField}</Column>
    </Row>
  );
}
