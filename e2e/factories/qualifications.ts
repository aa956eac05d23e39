import { DateTime } from "luxon";
import { uploadPhoto } from "./photos";

export function getDateFromToday(days) {
  return DateTime.now().plus({ days }).toISODate();
}

export async function submitDocument(mechanic, qualification, validDays) {
  const photoKey = await uploadPhoto(mechanic, "document");

  await mechanic.api.patch("/mechanic/profile", {
    qualificationDocuments: [
      { qualification, photoKey, expiresOn: getDateFromToday(validDays) },
    ],
  });
}
