/** A message from the mechanic, whose ids and text derive from `sequence`. */
export function createMessage(sequence, values = {}) {
  return {
    id: `message-${sequence}`,
    jobId: "job-1",
    senderId: "mechanic-1",
    clientId: `client-${sequence}`,
    sequence,
    text: `Update ${sequence}`,
    photoKey: null,
    sentAt: "2027-01-09T17:00:00.000Z",
    ...values,
  };
}

export function createMessagePage(sequences, nextCursor = null) {
  return {
    items: sequences.map((sequence) => createMessage(sequence)),
    nextCursor,
  };
}
