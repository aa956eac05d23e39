import type { ReactElement } from "react";
import { formatCount } from "../../utils/text";
import { Icon, Row, Touchable } from "../ui";

const STAR_COUNTS = [1, 2, 3, 4, 5];

function Star({
  isFilled,
  size,
}: {
  isFilled: boolean;
  size: number;
}): ReactElement {
  return isFilled ? (
    <Icon name="star" size={size} color="emphasis" />
  ) : (
    <Icon name="star-outline" size={size} color="secondary" />
  );
}

export function StarRating({ stars }: { stars: number }): ReactElement {
  return (
    <Row
      accessible
      role="img"
      aria-label={`${stars} of ${STAR_COUNTS.length} stars`}
      gap="xxs"
    >
      {STAR_COUNTS.map((count) => (
        <Star key={count} isFilled={count <= stars} size={16} />
      ))}
    </Row>
  );
}

interface StarPickerProps {
  /** Zero until one is picked. */
  stars: number;
  onChange: (stars: number) => void;
}

export function StarPicker({ stars, onChange }: StarPickerProps): ReactElement {
  return (
    <Row role="radiogroup" aria-label="Rating" gap="xxs">
      {STAR_COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-label={formatCount(count, "star")}
          aria-checked={count === stars}
          onPress={() => onChange(count)}
        >
          <Row justify="center" fill>
            <Star isFilled={count <= stars} size={38} />
          </Row>
        </Touchable>
      ))}
    </Row>
  );
}
