export const CHAT = {
  jobId: "job-1",
  mechanicId: "mechanic-1",
  isAssigned: true,
};

/** A message from the mechanic, whose ids and text derive from `sequence`. */
export function createMessage(sequence, values = {}) {
  const sentAt = values.sentAt ?? "2027-01-09T17:00:00.000Z";

  return {
    id: `message-${sequence}`,
    jobId: "job-1",
    mechanicId: "mechanic-1",
    senderId: "mechanic-1",
    senderName: "Dana Ortiz",
    clientId: `client-${sequence}`,
    sequence,
    text: `Update ${sequence}`,
    photoKey: null,
    writtenAt: sentAt,
    sentAt,
    ...values,
  };
}

export function createMessagePage(sequences, nextCursor = null) {
  return {
    items: sequences.map((sequence) => createMessage(sequence)),
    nextCursor,
    readSequence: 0,
    otherPartyReadSequence: 0,
    isTeamChat: false,
  };
}

/** The operator's view of the assigned mechanic's conversation. */
export function createConversation(values = {}) {
  return {
    jobId: "job-1",
    mechanicId: "mechanic-1",
    tailNumber: "N412KA",
    airportCode: "KDEN",
    timeZone: "America/Denver",
    jobStatus: "working",
    isAssigned: true,
    isJobTaken: false,
    otherParty: {
      id: "mechanic-1",
      displayName: "Dana Ortiz",
      profilePhotoKey: null,
    },
    lastMessage: createMessage(1),
    unreadCount: 0,
    ...values,
  };
}
