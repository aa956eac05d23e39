/** Key prefixes. A query extends the prefix whose events must refresh it; see realtime/useCacheUpdates.ts. */
export const queryKeys = {
  all: [],
  currentUser: ["currentUser"],
  /** `[...job, jobId]` is the job. Its quotes, change requests and summary extend that key. */
  job: ["job"],
  /** Paged lists whose items are jobs. */
  jobLists: ["jobLists"],
  /** Positions from the socket. They are never fetched. */
  jobLocations: ["jobLocations"],
  /** The mechanic's own profile, quotes, earnings and payouts. */
  mechanic: ["mechanic"],
  statements: ["statements"],
  publicMechanic: ["publicMechanic"],
  cardOnFile: ["cardOnFile"],
  aircraft: ["aircraft"],
  blocks: ["blocks"],
  airports: ["airports"],
  pricePreviews: ["pricePreviews"],
  messages: ["messages"],
  conversations: ["conversations"],
  notifications: ["notifications"],
  unreadCounts: ["unreadCounts"],
  dispatch: ["dispatch"],
  /** This phone's permissions, push registration and downloaded photos. */
  device: ["device"],
} as const;
