/** A connected account with one scheduled payout. */
export function createEarnings(values = {}) {
  return {
    payoutSchedule: "weekly",
    pendingAccount: null,
    directJobs: [],
    payoutAccountLast4: "6789",
    failedPayout: null,
    nextPayoutDate: "2027-01-15",
    nextPayoutCents: 126_250,
    nextPayoutJobCount: 2,
    heldCents: 0,
    heldJobCount: 0,
    heldJobs: [],
    weeks: [{ startDate: "2027-01-04", netCents: 194_250 }],
    weeksTotalCents: 194_250,
    recentRefunds: [],
    ...values,
  };
}
