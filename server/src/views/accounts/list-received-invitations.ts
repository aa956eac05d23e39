import type { ServerContext } from "../../context.ts";
import { getJoinRefusal } from "../../domain/accounts/team-rules.ts";
import { getInviteeState } from "../../services/teams/get-invitee-state.ts";
import {
  isAddressedTo,
  listOpenInvitations,
} from "../../services/teams/list-open-invitations.ts";
import type { ReceivedInvitationList } from "./schemas.ts";

export async function listReceivedInvitations(
  { db, clock }: ServerContext,
  userId: string,
): Promise<ReceivedInvitationList> {
  const invitations = await listOpenInvitations(
    db,
    isAddressedTo(db, userId),
    clock.now(),
  );
  const refusal = getJoinRefusal(await getInviteeState(db, userId));

  return {
    items: invitations.map((invitation) => ({
      ...invitation,
      refusal: refusal?.title ?? null,
    })),
  };
}
