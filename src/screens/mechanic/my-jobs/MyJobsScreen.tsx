import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { DrawerHeader, Screen } from "../../../components/screen";
import { ChoiceChips, SegmentedControl } from "../../../components/ui";
import { spacing } from "../../../theme";
import {
  ActiveJobList,
  OpenQuoteList,
  PastJobList,
  PastQuoteList,
} from "./job-lists";

const LIST_CHOICES = [
  { value: "active", label: "Active" },
  { value: "quotes", label: "Open quotes" },
  { value: "history", label: "History" },
] as const;

const HISTORY_CHOICES = [
  { value: "jobs", label: "Past jobs" },
  { value: "quotes", label: "Past quotes" },
] as const;

type ListName = (typeof LIST_CHOICES)[number]["value"];

function History(): ReactElement {
  const [listName, setListName] = useState<"jobs" | "quotes">("jobs");

  return (
    <>
      <View style={styles.filter}>
        <SegmentedControl
          accessibilityLabel="Kind"
          choices={HISTORY_CHOICES}
          selectedValue={listName}
          onSelect={setListName}
        />
      </View>
      {listName === "jobs" ? <PastJobList /> : <PastQuoteList />}
    </>
  );
}

export function MyJobsScreen(): ReactElement {
  const [listName, setListName] = useState<ListName>("active");

  return (
    <Screen
      header={
        <DrawerHeader title="My jobs" subtitle="Your work and your quotes" />
      }
    >
      <View style={styles.filter}>
        <ChoiceChips
          accessibilityLabel="Show"
          choices={LIST_CHOICES}
          selectedValue={listName}
          onSelect={setListName}
        />
      </View>
      {listName === "active" && <ActiveJobList />}
      {listName === "quotes" && <OpenQuoteList />}
      {listName === "history" && <History />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
