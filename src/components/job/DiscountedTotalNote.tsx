import type { ReactElement } from "react";
import type { Price } from "../../api/generated";
import { formatCents } from "../../utils/money";
import { Text } from "../ui";

/** Renders nothing for a price with no discount. */
export function DiscountedTotalNote({
  price,
}: {
  price: Price;
}): ReactElement | null {
  return price.discountCents === 0 ? null : (
    <Text variant="smallStrong" color="success">
      You pay {formatCents(price.totalCents)} with your repeat discount
    </Text>
  );
}
