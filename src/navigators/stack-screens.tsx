import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import type { User, UserRole } from "../api/generated";
import { CodeScreen } from "../screens/auth/CodeScreen";
import { EmailScreen } from "../screens/auth/EmailScreen";
import { HowItWorksScreen } from "../screens/auth/HowItWorksScreen";
import { NewUserScreen } from "../screens/auth/NewUserScreen";
import { WelcomeScreen } from "../screens/auth/WelcomeScreen";
import { ChangeRequestsScreen } from "../screens/common/change-requests/ChangeRequestsScreen";
import { ChatScreen } from "../screens/common/chat/ChatScreen";
import { InvitationsScreen } from "../screens/common/invitations/InvitationsScreen";
import { JobSummaryScreen } from "../screens/common/job-summary/JobSummaryScreen";
import { MechanicProfileScreen } from "../screens/common/mechanic-profile/MechanicProfileScreen";
import { PhotoViewerScreen } from "../screens/common/photo-viewer/PhotoViewerScreen";
import { BlockedScreen } from "../screens/common/profile/BlockedScreen";
import { DeleteAccountScreen } from "../screens/common/profile/DeleteAccountScreen";
import { EditProfileScreen } from "../screens/common/profile/EditProfileScreen";
import { NotificationSettingsScreen } from "../screens/common/profile/NotificationSettingsScreen";
import { MechanicStatementsScreen } from "../screens/common/statement/statement-screens";
import { ApplicationReviewScreen } from "../screens/dispatcher/application-review/ApplicationReviewScreen";
import { DispatchJobScreen } from "../screens/dispatcher/job/DispatchJobScreen";
import { DispatchOperatorScreen } from "../screens/dispatcher/operators/DispatchOperatorScreen";
import { MechanicJobScreen } from "../screens/mechanic/MechanicJobScreen";
import { PayoutAccountScreen } from "../screens/mechanic/earnings/PayoutAccountScreen";
import { ExperienceScreen } from "../screens/mechanic/experience/ExperienceScreen";
import { QualificationDocumentScreen } from "../screens/mechanic/qualifications/QualificationDocumentScreen";
import { QualificationsScreen } from "../screens/mechanic/qualifications/QualificationsScreen";
import { LevelsScreen } from "../screens/mechanic/levels/LevelsScreen";
import { NewChangeRequestScreen } from "../screens/mechanic/new-change-request/NewChangeRequestScreen";
import { OnboardingScreen } from "../screens/mechanic/onboarding/OnboardingScreen";
import { QuoteFormScreen } from "../screens/mechanic/quote-form/QuoteFormScreen";
import { AircraftDetailScreen } from "../screens/operator/aircraft/AircraftDetailScreen";
import { EditJobScreen } from "../screens/operator/edit-job/EditJobScreen";
import { JobDetailScreen } from "../screens/operator/job-detail/JobDetailScreen";
import { CardOnFileScreen } from "../screens/operator/payment/CardOnFileScreen";
import { PaymentScreen } from "../screens/operator/payment/PaymentScreen";
import { PostJobScreen } from "../screens/operator/post-job/PostJobScreen";
import { ReviewScreen } from "../screens/operator/review/ReviewScreen";
import { MembershipChangeScreen } from "../screens/operator/team/MembershipChangeScreen";
import type { Membership } from "../api/session-store";
import { RoleDrawer } from "./RoleDrawer";
import type { StackParamList } from "../navigation/routes";

export const Stack = createNativeStackNavigator<StackParamList>();

const signedOutScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="HowItWorks" component={HowItWorksScreen} />
    <Stack.Screen name="Email" component={EmailScreen} />
    <Stack.Screen name="Code" component={CodeScreen} />
  </>
);

const signedInScreens = (
  <>
    <Stack.Screen name="JobSummary" component={JobSummaryScreen} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      // From iOS 26 the back swipe starts anywhere by default, and would take over panning.
      options={{ fullScreenGestureEnabled: false }}
    />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen
      name="NotificationSettings"
      component={NotificationSettingsScreen}
    />
    <Stack.Screen name="Invitations" component={InvitationsScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);

const jobPartyScreens = (
  <>
    <Stack.Screen name="Chat" component={ChatScreen} />
    <Stack.Screen name="ChangeRequests" component={ChangeRequestsScreen} />
    <Stack.Screen name="MechanicProfile" component={MechanicProfileScreen} />
    <Stack.Screen name="Blocked" component={BlockedScreen} />
  </>
);

const screensByRole: Record<UserRole, ReactElement> = {
  operator: (
    <>
      {jobPartyScreens}
      <Stack.Screen name="Job" component={JobDetailScreen} />
      <Stack.Screen name="PostJob" component={PostJobScreen} />
      <Stack.Screen name="EditJob" component={EditJobScreen} />
      <Stack.Screen name="AircraftDetail" component={AircraftDetailScreen} />
      <Stack.Screen name="CardOnFile" component={CardOnFileScreen} />
      <Stack.Screen name="Payment" component={PaymentScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
    </>
  ),
  mechanic: (
    <>
      {jobPartyScreens}
      <Stack.Screen name="Job" component={MechanicJobScreen} />
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="QuoteForm" component={QuoteFormScreen} />
      <Stack.Screen
        name="NewChangeRequest"
        component={NewChangeRequestScreen}
      />
      <Stack.Screen name="PayoutAccount" component={PayoutAccountScreen} />
      <Stack.Screen name="Statements" component={MechanicStatementsScreen} />
      <Stack.Screen name="Levels" component={LevelsScreen} />
      <Stack.Screen name="Experience" component={ExperienceScreen} />
      <Stack.Screen name="Qualifications" component={QualificationsScreen} />
      <Stack.Screen
        name="QualificationDocument"
        component={QualificationDocumentScreen}
      />
    </>
  ),
  dispatcher: (
    <>
      <Stack.Screen name="Job" component={DispatchJobScreen} />
      <Stack.Screen
        name="DispatchOperator"
        component={DispatchOperatorScreen}
      />
      <Stack.Screen
        name="ApplicationReview"
        component={ApplicationReviewScreen}
      />
    </>
  ),
};

/** The screens that `user` can reach. The first one opens at launch. */
export function getStackScreens(
  user: User | null,
  formerMembership: Membership | null,
): ReactElement {
  if (!user) {
    return signedOutScreens;
  }

  if (formerMembership) {
    return (
      <Stack.Screen name="MembershipChange">
        {() => <MembershipChangeScreen formerMembership={formerMembership} />}
      </Stack.Screen>
    );
  }

  const { role } = user;
  if (!role) {
    return <Stack.Screen name="RolePick" component={NewUserScreen} />;
  }

  return (
    <>
      <Stack.Screen name="Drawer">
        {() => <RoleDrawer userRole={role} />}
      </Stack.Screen>
      {screensByRole[role]}
      {signedInScreens}
    </>
  );
}
