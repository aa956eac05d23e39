import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { lockExistingProfile } from "../../services/mechanics/lock-profile.ts";
import { getMechanicProfile } from "../../views/mechanics/profile-view.ts";
import type { MechanicProfile } from "../../views/mechanics/schemas.ts";
import { reviseApplication } from "./revise-application.ts";
import type { EditApplicationInput } from "./schemas.ts";

export async function editApplication(
  context: ServerContext,
  mechanic: Actor,
  input: EditApplicationInput,
): Promise<MechanicProfile> {
  await runInTransaction(context, async (transaction) => {
    const profile = await lockExistingProfile(transaction.db, mechanic.id);
    await reviseApplication(transaction, profile, input);
  });

  return getMechanicProfile(context.db, mechanic.id);
}
