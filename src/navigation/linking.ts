import type { LinkingOptions } from "@react-navigation/native";
import type { StackParamList } from "./routes";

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
