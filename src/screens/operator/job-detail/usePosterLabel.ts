import type { Job } from "../../../api/generated";
import { useAccount } from "../../../api/team";
import { useCurrentUser } from "../../../session/current-user";

/** "Posted by Kim Osei". Null without a team, and once the poster has left it. */
export function usePosterLabel(job: Job | undefined): string | null {
  const { id: viewerId } = useCurrentUser();
  const posterId = job?.team?.postedById;
  const account = useAccount({ enabled: posterId !== undefined }).data;

  if (posterId === viewerId) {
    return "Posted by you";
  }

  const poster = account?.members.find(({ userId }) => userId === posterId);
  return poster ? `Posted by ${poster.displayName}` : null;
}
