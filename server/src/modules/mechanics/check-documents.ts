import { lte } from "drizzle-orm";
import { DateTime } from "luxon";
import type { ServerContext } from "../../context.ts";
import {
  mechanicProfiles,
  type MechanicProfileRow,
  type Qualification,
  type QualificationDocument,
} from "../../db/schema/mechanics.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import {
  isReminderDue,
  listCurrentDocuments,
  listUndocumentedQualifications,
} from "../../domain/mechanics/document-expiry.ts";
import {
  findDocument,
  formatQualifications,
} from "../../domain/mechanics/qualifications.ts";
import { endExpiredQualifications } from "../../services/mechanics/end-expired-qualifications.ts";
import { lockMechanicProfile } from "../../services/mechanics/lock-profile.ts";
import { updateProfile } from "../../services/mechanics/update-profile.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";

const MAX_PROFILES_PER_RUN = 500;

interface Notice {
  title: string;
  body: string;
}

function createReminder({
  qualification,
  expiresOn,
}: QualificationDocument): Notice {
  const date = DateTime.fromISO(expiresOn).toLocaleString(DateTime.DATE_MED, {
    locale: "en-US",
  });

  return {
    title: `${formatQualifications([qualification])} expires soon`,
    body: `It is valid through ${date}. Send the renewed document to keep getting jobs that require it.`,
  };
}

function createDocumentRequest(qualification: Qualification): Notice {
  return {
    title: `Add your document: ${formatQualifications([qualification])}`,
    body: "Your approval stands. Add a photo of the document and its expiration date, so operators can see that it is current.",
  };
}

function listDueNotices(profile: MechanicProfileRow, now: Date): Notice[] {
  const expiringDocuments = listCurrentDocuments(profile).filter(
    (document) =>
      isReminderDue(document, now) &&
      !findDocument(profile.pendingDocuments, document.qualification),
  );
  const missing = profile.areDocumentsRequested
    ? []
    : listUndocumentedQualifications(profile);

  return [
    ...expiringDocuments.map(createReminder),
    ...missing.map(createDocumentRequest),
  ];
}

async function checkProfileDocuments(
  transaction: Transaction,
  mechanicId: string,
): Promise<void> {
  const { db, now } = transaction;
  const lockedProfile = await lockMechanicProfile(db, mechanicId);
  if (!lockedProfile) {
    return;
  }

  const profile = await endExpiredQualifications(transaction, lockedProfile);
  await updateProfile(transaction, profile, {
    approvedDocuments: profile.approvedDocuments.map((document) =>
      isReminderDue(document, now)
        ? { ...document, isReminded: true }
        : document,
    ),
    areDocumentsRequested: true,
  });

  for (const notice of listDueNotices(profile, now)) {
    await notifyUsers(transaction, [mechanicId], {
      ...notice,
      type: "qualification_document",
      jobId: null,
    });
  }
}

/** Ends expired qualifications, sends due reminders and asks for missing documents. */
export async function checkDocuments(context: ServerContext): Promise<void> {
  const dueProfiles = await context.db
    .select({ userId: mechanicProfiles.userId })
    .from(mechanicProfiles)
    .where(lte(mechanicProfiles.documentsDueAt, context.clock.now()))
    .orderBy(mechanicProfiles.documentsDueAt)
    .limit(MAX_PROFILES_PER_RUN);

  for (const { userId } of dueProfiles) {
    await runInTransaction(context, (transaction) =>
      checkProfileDocuments(transaction, userId),
    );
  }
}
