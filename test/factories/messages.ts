/** A message from the mechanic, whose ids and text derive from `sequence`. */
export function createMessage(sequence, values = {}) {
  const sentAt = values.sentAt ?? "2027-01-09T17:00:00.000Z";

  return {
    id: `message-${sequence}`,
    jobId: "job-1",
    senderId: "mechanic-1",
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
  };
}
