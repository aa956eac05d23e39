import type { MechanicProfile } from "../../../api/generated";

/** The props of the Home that each mechanic status has. */
export interface StatusHomeProps {
  profile: MechanicProfile;
  /** Refetches the profile. */
  onRefresh: () => Promise<unknown>;
}
