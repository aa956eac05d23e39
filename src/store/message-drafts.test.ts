import AsyncStorage from "@react-native-async-storage/async-storage";
import savedDrafts from "../../test/fixtures/message-drafts-v1.json";
import { useMessageDraftStore } from "./message-drafts";

it("loads a draft saved by version 1", async () => {
  await AsyncStorage.setItem(
    "rampside.messageDrafts",
    JSON.stringify(savedDrafts),
  );

  await useMessageDraftStore.persist.rehydrate();

  expect(useMessageDraftStore.getState().drafts).toEqual([
    {
      jobId: "job-1",
      text: "The part number is ",
      photoFileName: "data-plate.jpg",
    },
  ]);
});
