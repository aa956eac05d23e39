import { randomUUID } from "node:crypto";
import { connectSocket, getSuccessBody } from "../support/clients.ts";
import { createPostedBudgetJob } from "./jobs.ts";
import { createApprovedMechanic } from "./users.ts";

export const MESSAGE_TEXT = "At the FBO desk now. Which hangar?";

export function createMessagePacket(job, values = {}) {
  return {
    jobId: job.id,
    clientId: randomUUID(),
    text: MESSAGE_TEXT,
    ...values,
  };
}

/** Emits `message:send` on a new socket and returns the acknowledgement. */
export async function emitMessage(user, job, values = {}) {
  const { socket } = await connectSocket(user);
  return socket.emitWithAck("message:send", createMessagePacket(job, values));
}

/** For set-up steps: returns the stored message, or throws if it was refused. */
export async function sendMessage(user, job, values = {}) {
  const acknowledgement = await emitMessage(user, job, values);
  if (!acknowledgement.ok) {
    throw new Error(
      `message:send was refused: ${JSON.stringify(acknowledgement.error)}`,
    );
  }

  return acknowledgement.data;
}

export async function sendMessages(user, job, messageCount) {
  for (let index = 1; index <= messageCount; index++) {
    await sendMessage(user, job, { text: `Message ${index}` });
  }
}

export function fetchMessagePage(user, job, query = {}) {
  return getSuccessBody(
    user.client.get(`/jobs/${job.id}/messages`).query(query),
  );
}

export function postMessage(user, job, values = {}) {
  return user.client
    .post(`/jobs/${job.id}/messages`)
    .send({ clientId: randomUUID(), text: MESSAGE_TEXT, ...values });
}

export function markChatRead(user, job, sequence) {
  return getSuccessBody(
    user.client.post(`/jobs/${job.id}/messages/read`).send({ sequence }),
  );
}

export function fetchConversationPage(user, query = {}) {
  return getSuccessBody(user.client.get("/conversations").query(query));
}

/** A posted budget job on which `mechanic` has asked `question`. */
export async function createJobWithQuestion(values = {}) {
  const { job, operator } = await createPostedBudgetJob(values);
  const mechanic = await createApprovedMechanic();
  const question = await sendMessage(mechanic, job, {
    text: "Is it a 6.00-6? I carry those.",
  });

  return { job, operator, mechanic, question };
}
