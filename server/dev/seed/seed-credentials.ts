import { DateTime } from "luxon";
import type { Actor } from "../../src/actor.ts";
import type { Qualification } from "../../src/db/schema/mechanics.ts";
import { editProfile } from "../../src/modules/mechanics/edit-profile.ts";
import { uploadSamplePhoto, type SeedContext } from "./seed-context.ts";

/** `daysFromToday` counts from the real date, whatever the seed's clock says. */
export async function submitSampleDocument(
  context: SeedContext,
  mechanic: Actor,
  qualification: Qualification,
  daysFromToday: number,
): Promise<void> {
  const photoKey = await uploadSamplePhoto(context, mechanic, "document");
  const expiresOn = DateTime.now().plus({ days: daysFromToday }).toISODate();

  await editProfile(context, mechanic, {
    qualificationDocuments: [{ qualification, photoKey, expiresOn }],
  });
}

/** Once approved, the documents are valid, about to expire, expired and missing. */
export async function seedCredentials(
  context: SeedContext,
  {
    topRatedMechanic,
    certifiedMechanic,
    newMechanic,
  }: Record<"topRatedMechanic" | "certifiedMechanic" | "newMechanic", Actor>,
): Promise<void> {
  await submitSampleDocument(
    context,
    topRatedMechanic,
    "drug_testing_program",
    320,
  );
  await submitSampleDocument(
    context,
    topRatedMechanic,
    "inspection_authorization",
    80,
  );
  await submitSampleDocument(
    context,
    topRatedMechanic,
    "liability_insurance",
    20,
  );
  await submitSampleDocument(context, newMechanic, "liability_insurance", -5);

  await editProfile(context, topRatedMechanic, {
    certificatedYear: 2009,
    description:
      "Twelve years on a charter floor. My van carries jacks, nitrogen and a borescope.",
    aircraftTypes: ["King Air", "PC-12", "Citation CJ"],
    engineTypes: ["PT6A"],
  });
  await editProfile(context, certifiedMechanic, {
    certificatedYear: 2017,
    aircraftTypes: ["Cessna 172", "Cirrus"],
    engineTypes: ["Lycoming", "Continental"],
  });
}
