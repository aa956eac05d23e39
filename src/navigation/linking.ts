import {
  getStateFromPath,
  type LinkingOptions,
} from "@react-navigation/native";
import type { StackParamList } from "./routes";

/** The app's scheme, or the origin of a web address. */
const LINK_PREFIX = /^(rampside:\/\/|https?:\/\/[^/]+)\/?/;

/** An id from a link becomes part of a request path, so it must not carry separators. */
const parse = {
  jobId: encodeURIComponent,
  mechanicId: encodeURIComponent,
  operatorId: encodeURIComponent,
  aircraftId: encodeURIComponent,
  repostJobId: encodeURIComponent,
  followUpJobId: encodeURIComponent,
};

/** Links for a signed-in user, such as rampside://jobs/{id}. The drawer is placed under the linked screen. */
export const linking: LinkingOptions<StackParamList> = {
  prefixes: ["rampside://"],
  // The default listener would reuse another job's open screen, with its typed text. `useAppLinks` replaces it.
  subscribe: () => undefined,
  config: {
    initialRouteName: "Drawer",
    screens: {
      Drawer: {
        screens: {
          Home: { path: "", alias: ["board"] },
          Aircraft: "aircraft",
          Billing: "billing",
          Team: "team",
          MyJobs: "my-jobs",
          Earnings: "earnings",
          Queue: "queue",
          Mechanics: "mechanics",
          Revenue: "revenue",
          Operators: "operators",
          AuditLog: "audit-log",
          Messages: "messages",
          Notifications: "notifications",
          Profile: "profile",
        },
      },
      Job: { path: "jobs/:jobId", parse },
      JobSummary: { path: "jobs/:jobId/summary", parse },
      Chat: { path: "jobs/:jobId/chat", parse },
      ChangeRequests: { path: "jobs/:jobId/change-requests", parse },
      NewChangeRequest: { path: "jobs/:jobId/change-requests/new", parse },
      EditJob: { path: "jobs/:jobId/edit", parse },
      CardOnFile: "account/card",
      Payment: { path: "jobs/:jobId/payment", parse },
      Review: { path: "jobs/:jobId/review", parse },
      QuoteForm: { path: "jobs/:jobId/quote", parse },
      MechanicProfile: { path: "mechanics/:mechanicId", parse },
      ApplicationReview: { path: "applications/:mechanicId", parse },
      DispatchOperator: { path: "operators/:operatorId", parse },
      AircraftDetail: { path: "aircraft/:aircraftId", parse },
      PostJob: { path: "post-job", parse },
      Onboarding: "onboarding",
      PayoutAccount: "payout-account",
      Statements: "statements",
      Levels: "levels",
      Experience: "profile/experience",
      Qualifications: "profile/qualifications",
      EditProfile: "profile/edit",
      NotificationSettings: "profile/notifications",
      Invitations: "profile/invitations",
      Blocked: "profile/blocked",
      DeleteAccount: "profile/delete",
    },
  },
};

export function isHomeLink(url: string): boolean {
  return url.replace(LINK_PREFIX, "") === "";
}

/** The stack route that `url` names, if any. */
export function getLinkRoute(
  url: string,
): { name: string; params?: object } | undefined {
  const state = getStateFromPath(url.replace(LINK_PREFIX, ""), linking.config);
  const route = state?.routes.at(-1);
  const drawerScreen = route?.state?.routes.at(-1)?.name;

  return drawerScreen === undefined
    ? route
    : { name: "Drawer", params: { screen: drawerScreen } };
}
