import type { ReactElement } from "react";
import { useAddAircraft, useAircraftList } from "../../../api/aircraft";
import { DrawerHeader, PagedList, Screen } from "../../../components/screen";
import { Button, SkeletonCard, StateMessage } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import { formatLoadedCount } from "../../../utils/text";
import { AircraftCard } from "./AircraftCard";
import { AircraftFormSheet } from "./AircraftFormSheet";
import { useHasPermission } from "../../../api/permissions";

export function AircraftListScreen(): ReactElement {
  const aircraftList = useAircraftList();
  const addAircraft = useAddAircraft();
  const canManage = useHasPermission("manage_account");
  const { openSheet, sheetProps } = useSheet();

  const subtitle =
    aircraftList.data &&
    `${formatLoadedCount(aircraftList.data.length, aircraftList.hasNextPage)} saved`;

  return (
    <Screen
      header={<DrawerHeader title="Aircraft" subtitle={subtitle} />}
      footer={
        canManage && (
          <Button label="Add aircraft" icon="add" onPress={openSheet} />
        )
      }
    >
      <PagedList
        query={aircraftList}
        items={aircraftList.data}
        layout="cards"
        renderItem={({ item }) => <AircraftCard aircraft={item} />}
        keyExtractor={(aircraft) => aircraft.id}
        skeleton={
          <>
            <SkeletonCard />
            <SkeletonCard />
          </>
        }
        emptyState={
          <StateMessage
            icon="airplane"
            title="No aircraft yet"
            message={
              canManage
                ? "Save your tail numbers now, and posting takes only a few taps when one is grounded."
                : "A manager can add your team's aircraft. Each one that a job is posted for is saved too."
            }
          />
        }
      />
      <AircraftFormSheet {...sheetProps} onSubmit={addAircraft.mutateAsync} />
    </Screen>
  );
}
