import type { TestAccount } from "../dev-routes.ts";

export const TEST_ACCOUNTS = {
  charterOperator: {
    email: "ops@example.com",
    displayName: "Front Range Charter",
    description: "Operator with a job in every status",
  },
  certifiedMechanic: {
    email: "dana@example.com",
    displayName: "Dana Ortiz",
    description: "Mechanic, one job from Top Rated",
  },
  dispatcher: {
    email: "dispatch@example.com",
    displayName: "Morgan Hale",
    description: "Dispatcher",
  },
  schoolOperator: {
    email: "school@example.com",
    displayName: "Flatirons Flight School",
    description: "Operator with an unfilled AOG job",
  },
  newOperator: {
    email: "owner@example.com",
    displayName: "Jordan Lee",
    description: "Operator with no jobs yet",
  },
  topRatedMechanic: {
    email: "sam@example.com",
    displayName: "Sam Becker",
    description: "Mechanic, Top Rated",
  },
  newMechanic: {
    email: "priya@example.com",
    displayName: "Priya Raman",
    description: "Mechanic with no payout account",
  },
  pendingMechanic: {
    email: "luis@example.com",
    displayName: "Luis Herrera",
    description: "Mechanic under review",
  },
  rejectedMechanic: {
    email: "casey@example.com",
    displayName: "Casey Whitfield",
    description: "Mechanic, rejected",
  },
  suspendedMechanic: {
    email: "rick@example.com",
    displayName: "Rick Dalton",
    description: "Mechanic, suspended",
  },
  teamManager: {
    email: "alex@example.com",
    displayName: "Alex Reed",
    description: "Manager of the Longs Peak Air team",
  },
  teamCrew: {
    email: "kim@example.com",
    displayName: "Kim Osei",
    description: "Crew, waiting for a manager to hire",
  },
  teamBilling: {
    email: "max@example.com",
    displayName: "Max Vidal",
    description: "Billing, with a job to pay",
  },
  teamInvitee: {
    email: "lee@example.com",
    displayName: "Lee Park",
    description: "New user, invited to the team",
  },
  suspendedOperator: {
    email: "summit@example.com",
    displayName: "Summit Air Tours",
    description: "Operator, suspended",
  },
} satisfies Record<string, TestAccount>;
