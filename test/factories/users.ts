export function createUser(values = {}) {
  return {
    id: "operator-1",
    email: "ops@example.com",
    role: "operator",
    displayName: "Front Range Charter",
    phone: null,
    accountId: "operator-1",
    hasTeam: false,
    teamRole: "manager",
    permissions: [
      "request_work",
      "chat",
      "approve_work",
      "pay",
      "manage_account",
    ],
    accountSuspendReason: null,
    firstJobPaid: false,
    isPaymentDirect: false,
    notifyJobUpdates: true,
    notifyMessages: true,
    notifyMoney: true,
    notifyByEmail: true,
    createdAt: "2027-01-02T16:00:00.000Z",
    ...values,
  };
}

export function createMechanicUser(values = {}) {
  return createUser({
    id: "mechanic-1",
    email: "dana@example.com",
    role: "mechanic",
    accountId: null,
    teamRole: null,
    permissions: [],
    displayName: "Dana Ortiz",
    ...values,
  });
}
