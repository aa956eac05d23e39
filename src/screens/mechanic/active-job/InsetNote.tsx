import type { ReactElement } from "react";
import {
  CardInset,
  Column,
  Icon,
  Row,
  Text,
  type IconName,
} from "../../../components/ui";
import type { TextColor } from "../../../theme";

interface InsetNoteProps {
  icon: IconName;
  color?: TextColor;
  children: string;
}

export function InsetNote({
  icon,
  color,
  children,
}: InsetNoteProps): ReactElement {
  return (
    <CardInset>
      <Row gap="sm">
        <Icon name={icon} size={18} color={color ?? "secondary"} />
        <Column fill>
          <Text variant="small" color={color} selectable>
            {children}
          </Text>
        </Column>
      </Row>
    </CardInset>
  );
}
