import type { ReactElement } from "react";
import { useCardOnFile } from "../../../api/card-on-file";
import type { CardOnFile } from "../../../api/generated";
import {
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import {
  Button,
  HighlightedCard,
  ListRow,
  SkeletonCard,
  StatusBadge,
} from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import { formatCount } from "../../../utils/text";
import { formatCardExpiry, formatCardName } from "./card-labels";
import { CardTerms } from "./CardTerms";
import { RemoveCardButton } from "./RemoveCardButton";
import { SaveCardSheet } from "./SaveCardSheet";

function CardSummary({ card, backedJobCount }: CardOnFile): ReactElement {
  return (
    <HighlightedCard>
      {card ? (
        <ListRow
          icon="card"
          tone="accent"
          title={formatCardName(card)}
          subtitle={formatCardExpiry(card)}
          detail={
            backedJobCount > 0 && (
              <StatusBadge
                label={`Backs ${formatCount(backedJobCount, "job")}`}
                tone="info"
              />
            )
          }
        />
      ) : (
        <ListRow
          icon="card-outline"
          tone="accent"
          title="Pay in one tap"
          subtitle="A card on file is optional. Our payment processor keeps it, and Rampside never stores its number."
        />
      )}
    </HighlightedCard>
  );
}

export function CardOnFileScreen(): ReactElement {
  const cardQuery = useCardOnFile();
  const cardSheet = useSheet();
  const header = <ScreenHeader title="Card on file" />;

  if (!cardQuery.data) {
    return (
      <QueryFallbackScreen
        header={header}
        query={cardQuery}
        skeleton={
          <>
            <SkeletonCard lineCount={2} />
            <SkeletonCard lineCount={6} />
          </>
        }
      />
    );
  }

  const { card, backedJobCount } = cardQuery.data;

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={card ? "Replace card" : "Add a card"}
          icon="card-outline"
          onPress={cardSheet.openSheet}
        />
      }
    >
      <ScrollContent onRefresh={cardQuery.refetch}>
        <CardSummary card={card} backedJobCount={backedJobCount} />
        <CardTerms />
        {card && backedJobCount === 0 && <RemoveCardButton />}
      </ScrollContent>
      <SaveCardSheet
        backedJobCount={backedJobCount}
        {...cardSheet.sheetProps}
      />
    </Screen>
  );
}
