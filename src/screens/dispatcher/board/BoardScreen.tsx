import { useState, type ReactElement } from "react";
import { useBoard, type BoardGroup } from "../../../api/dispatch-jobs";
import { getProblem } from "../../../api/errors";
import { LIMITS } from "../../../api/generated/limits";
import { DrawerHeader, PagedList, Screen } from "../../../components/screen";
import { SkeletonCard } from "../../../components/ui";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { describeAttentionCount } from "../common/attention";
import { SearchField } from "../common/SearchField";
import { BoardCountTiles } from "./BoardCountTiles";
import { BoardEmptyState } from "./BoardEmptyState";
import { BoardJobCard } from "./BoardJobCard";
import { GroupHeading } from "./GroupHeading";
import { TopPriorityJobCard } from "./TopPriorityJobCard";

export function BoardScreen(): ReactElement {
  const [group, setGroup] = useState<BoardGroup>("attention");
  const [searchText, setSearchText] = useState("");
  const tailNumber = useDebouncedValue(searchText.trim());
  const isSearching = tailNumber.length >= LIMITS.tailNumberLength.min;

  // The top-priority job and the counts stay on screen whichever group is listed under them.
  const overview = useBoard({ group: "attention" });
  const list = useBoard(isSearching ? { tailNumber } : { group });

  const counts = overview.data?.counts;
  const topPriorityJob = overview.data?.jobs[0];
  const listName = isSearching ? "search" : group;
  const jobs =
    listName === "attention" ? list.data?.jobs.slice(1) : list.data?.jobs;
  const searchError = getProblem(list.error)?.errors?.[0]?.message;

  const listHeader = !isSearching && counts && (
    <>
      {topPriorityJob && (
        <TopPriorityJobCard key={topPriorityJob.id} job={topPriorityJob} />
      )}
      <BoardCountTiles counts={counts} group={group} onSelectGroup={setGroup} />
      {(topPriorityJob || group !== "attention") && (
        <GroupHeading group={group} onClear={() => setGroup("attention")} />
      )}
    </>
  );

  return (
    <Screen
      header={
        <DrawerHeader
          title="Dispatch Board"
          subtitle={counts && describeAttentionCount(counts.attention)}
        />
      }
    >
      <SearchField
        label="Search by tail number"
        placeholder="Search by tail number"
        autoCapitalize="characters"
        value={searchText}
        onChangeText={setSearchText}
        error={searchError}
      />
      {searchError === undefined && (
        <PagedList
          query={list}
          items={jobs}
          layout="cards"
          header={listHeader}
          renderItem={({ item }) => <BoardJobCard job={item} />}
          keyExtractor={(job) => job.id}
          onRefresh={() =>
            Promise.all([
              overview.refetch(),
              list.refetch({ cancelRefetch: false }),
            ])
          }
          skeleton={
            <>
              <SkeletonCard lineCount={4} />
              <SkeletonCard />
              <SkeletonCard />
            </>
          }
          emptyState={
            <BoardEmptyState
              listName={listName}
              hasTopPriorityJob={topPriorityJob !== undefined}
            />
          }
        />
      )}
    </Screen>
  );
}
