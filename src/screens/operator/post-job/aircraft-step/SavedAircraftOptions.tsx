import { useState, type ReactElement } from "react";
import type { Aircraft } from "../../../../api/generated";
import type { PagedQuery } from "../../../../api/usePagedQuery";
import {
  Column,
  OptionCard,
  Row,
  SkeletonGroup,
  SkeletonRows,
  TextButton,
} from "../../../../components/ui";

/** Few enough to keep the airport in view. */
const COLLAPSED_OPTION_COUNT = 3;

interface SavedAircraftOptionsProps {
  query: PagedQuery<Aircraft>;
  selectedId: string | undefined;
  onSelect: (aircraft: Aircraft) => void;
}

export function SavedAircraftOptions({
  query,
  selectedId,
  onSelect,
}: SavedAircraftOptionsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  if (!query.data) {
    return (
      <SkeletonGroup>
        <SkeletonRows rowCount={1} />
      </SkeletonGroup>
    );
  }

  const visibleAircraft = query.data.filter(
    (aircraft, index) =>
      isExpanded ||
      index < COLLAPSED_OPTION_COUNT ||
      aircraft.id === selectedId,
  );

  return (
    <>
      <Column role="radiogroup" aria-label="Saved aircraft">
        {visibleAircraft.map((aircraft) => (
          <OptionCard
            key={aircraft.id}
            icon="airplane"
            tone={aircraft.id === selectedId ? "accent" : "secondary"}
            title={aircraft.tailNumber}
            subtitle={aircraft.aircraftType ?? undefined}
            isSelected={aircraft.id === selectedId}
            onSelect={() => onSelect(aircraft)}
          />
        ))}
      </Column>
      {(visibleAircraft.length < query.data.length || query.hasNextPage) && (
        <Row>
          <TextButton
            icon="chevron-down"
            label="Show more aircraft"
            disabled={query.isFetchingNextPage}
            onPress={
              isExpanded ? query.fetchNextPage : () => setIsExpanded(true)
            }
          />
        </Row>
      )}
    </>
  );
}
