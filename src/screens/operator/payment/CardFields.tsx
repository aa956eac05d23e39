import type { ReactElement } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import type { Card } from "../../../api/generated";
import { FormTextField } from "../../../components/form/FormTextField";
import { Column, Icon, Row, StatusBadge } from "../../../components/ui";
import { useIsCompactWidth } from "../../../hooks/useIsCompactWidth";
import {
  findCardBrand,
  formatCardNumber,
  formatExpiry,
  type CardFormValues,
} from "./card-form";
import { FormattedCardField } from "./FormattedCardField";

/** At this scale, 16 digits still fit the field. */
const MAX_CARD_NUMBER_FONT_SCALE = 1.7;

interface CardFieldsProps {
  form: UseFormReturn<CardFormValues, unknown, Card>;
  onSubmit: () => void;
}

function BrandBadge({ brand }: { brand: string | undefined }): ReactElement {
  return brand ? (
    <StatusBadge label={brand} tone="info" />
  ) : (
    <Icon name="card-outline" color="secondary" />
  );
}

export function CardFields({ form, onSubmit }: CardFieldsProps): ReactElement {
  const { control, setFocus } = form;
  const isCompact = useIsCompactWidth();
  const brand = findCardBrand(useWatch({ control, name: "number" }));

  const postalCodeField = (
    <FormTextField
      control={control}
      name="postalCode"
      label="ZIP"
      keyboardType="numbers-and-punctuation"
      autoComplete="postal-code"
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="go"
      onSubmitEditing={onSubmit}
    />
  );

  return (
    <>
      <FormattedCardField
        control={control}
        name="number"
        label="Card number"
        // A long brand name would hide digits of a narrow field.
        trailing={!isCompact && <BrandBadge brand={brand} />}
        hint={isCompact ? brand : undefined}
        inputMode="numeric"
        autoComplete="cc-number"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("expiry")}
        maxFontSizeMultiplier={MAX_CARD_NUMBER_FONT_SCALE}
        formatText={formatCardNumber}
      />
      <Row gap="sm" align="flex-start">
        <Column fill>
          <FormattedCardField
            control={control}
            name="expiry"
            label="Expires"
            placeholder="MM/YY"
            inputMode="numeric"
            autoComplete="cc-exp"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus("cvc")}
            formatText={formatExpiry}
          />
        </Column>
        <Column fill>
          <FormTextField
            control={control}
            name="cvc"
            label="CVC"
            inputMode="numeric"
            autoComplete="cc-csc"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus("postalCode")}
          />
        </Column>
        {!isCompact && <Column fill>{postalCodeField}</Column>}
      </Row>
      {isCompact && postalCodeField}
    </>
  );
}
