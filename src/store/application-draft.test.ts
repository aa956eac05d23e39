import AsyncStorage from "@react-native-async-storage/async-storage";
import savedDraft from "../../test/fixtures/application-draft-v1.json";
import {
  findApplicationDraft,
  useApplicationDraftStore,
} from "./application-draft";

async function loadFirstApplicationDraft() {
  await AsyncStorage.setItem(
    "rampside.applicationDraft",
    JSON.stringify(savedDraft),
  );
  await useApplicationDraftStore.persist.rehydrate();
}

it("loads a draft saved by version 1", async () => {
  await loadFirstApplicationDraft();

  expect(findApplicationDraft(null)).toEqual(savedDraft.state.draft);
});

it("ignores the draft of an application that has since been submitted", async () => {
  await loadFirstApplicationDraft();

  expect(findApplicationDraft(1)).toBeUndefined();
});
