import { randomUUID } from "node:crypto";
import { runInTransaction } from "../../src/db/transaction.ts";
import { notifyUsers } from "../../src/services/notifications/notify-users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { runRetries } from "../support/run-retries.ts";
import { context, inbox, waitForIdleQueue } from "../support/test-server.ts";

/** Commits an urgent notification, unless `values` sets another type, and does not wait for its delivery. */
export function commitNotification(users, values = {}) {
  const userIds = users.map((user) => user.id);
  const content = {
    type: "job_matched",
    jobId: null,
    title: "Matched: N123AB at KDEN",
    body: "Dana Ortiz accepted your job.",
    ...values,
  };

  return runInTransaction(context, (transaction) =>
    notifyUsers(transaction, userIds, content),
  );
}

/** Also waits for the first delivery attempt. */
export async function notifyUser(user, values = {}) {
  await commitNotification([user], values);
  await waitForIdleQueue();
}

export async function registerPushToken(user, token = randomUUID()) {
  await getSuccessBody(user.client.put("/me/push-token").send({ token }));
  return token;
}

export function fetchNotificationPage(user, query = {}) {
  return getSuccessBody(user.client.get("/notifications").query(query));
}

export function fetchUnreadCounts(user) {
  return getSuccessBody(user.client.get("/me/unread-counts"));
}

/** Skips the delay of each queued email, and returns the emails to `user`, newest first. */
export async function flushEmails(user) {
  await runRetries();
  return inbox.listEmails(user.email);
}

/** Runs `action` after the emails so far have been sent, and returns the emails to `user` that follow it, newest first. */
export async function collectEmails(user, action) {
  await runRetries();
  inbox.deleteEmails();

  await action();
  return flushEmails(user);
}
