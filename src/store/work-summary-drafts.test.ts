import AsyncStorage from "@react-native-async-storage/async-storage";
import savedDrafts from "../../test/fixtures/work-summary-drafts-v1.json";
import {
  findWorkSummaryDraft,
  useWorkSummaryDraftStore,
} from "./work-summary-drafts";

it("loads a draft saved by version 1", async () => {
  await AsyncStorage.setItem(
    "rampside.workSummaryDrafts",
    JSON.stringify(savedDrafts),
  );

  await useWorkSummaryDraftStore.persist.rehydrate();

  expect(findWorkSummaryDraft("job-1")).toEqual({
    workSummary: 'Removed the starter.\nBrushes at 3/16" and ',
    repairOutcome: "needs_parts",
  });
});
