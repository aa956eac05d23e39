import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Qualification } from "../api/generated";

/** Each role's drawer lists some of these. `Home` is a different screen for each role. */
export type DrawerParamList = {
  Home: undefined;
  Aircraft: undefined;
  Billing: undefined;
  Team: undefined;
  MyJobs: undefined;
  Earnings: undefined;
  Queue: undefined;
  Mechanics: undefined;
  Revenue: undefined;
  Operators: undefined;
  AuditLog: undefined;
  Messages: undefined;
  Notifications: undefined;
  Profile: undefined;
};

type JobParams = { jobId: string };

export type StackParamList = {
  // Signed out
  Welcome: undefined;
  HowItWorks: undefined;
  Email: undefined;
  Code: { email: string };
  RolePick: undefined;

  // Every role. `Job` is a different screen for each.
  Drawer: NavigatorScreenParams<DrawerParamList> | undefined;
  /** An operator is taken on to the replacement of a superseded job, unless `showsSupersededJob` is set. */
  Job: JobParams & { showsSupersededJob?: boolean };
  JobSummary: JobParams;
  PhotoViewer: {
    photoKeys: string[];
    initialIndex: number;
    isIdentityDocument?: boolean;
  };
  EditProfile: undefined;
  NotificationSettings: undefined;
  DeleteAccount: undefined;
  Invitations: undefined;

  // Operators and mechanics
  /** `mechanicId` is the operator's choice of chat. It defaults to the assigned mechanic. */
  Chat: JobParams & { mechanicId?: string };
  ChangeRequests: JobParams;
  MechanicProfile: { mechanicId: string };
  Blocked: undefined;

  // Operators
  MembershipChange: undefined;
  PostJob:
    | { repostJobId?: string; followUpJobId?: string; tailNumber?: string }
    | undefined;
  EditJob: JobParams;
  AircraftDetail: { aircraftId: string };
  Payment: JobParams;
  CardOnFile: undefined;
  Review: JobParams;

  // Mechanics
  Onboarding: undefined;
  QuoteForm: JobParams;
  NewChangeRequest: JobParams;
  PayoutAccount: undefined;
  Statements: undefined;
  Levels: undefined;
  Experience: undefined;
  Qualifications: undefined;
  QualificationDocument: { qualification: Qualification };

  // Dispatchers
  ApplicationReview: { mechanicId: string };
  DispatchOperator: { operatorId: string };
};

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
