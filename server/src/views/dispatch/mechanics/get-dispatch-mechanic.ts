import { and, eq, ne } from "drizzle-orm";
import { createCertificateKey } from "../../../db/certificate-key.ts";
import type { Database } from "../../../db/database.ts";
import { LIMITS } from "../../../limits.ts";
import { listMechanicDecisions } from "../../audit/list-audit-events.ts";
import { listJobsInProgress } from "../../../services/jobs/jobs-in-progress.ts";
import { getMechanicProfile } from "../../mechanics/profile-view.ts";
import type { MechanicProfile } from "../../mechanics/schemas.ts";
import {
  mechanicProfiles,
  retainedCertificates,
} from "../../../db/schema/mechanics.ts";
import { countOfferedQuotes } from "../../../services/quotes/count-offered-quotes.ts";
import { getUser } from "../../../services/users/get-user.ts";
import { getMechanicActions } from "../../../domain/mechanics/decision-rules.ts";
import type { DispatchMechanic } from "./schemas.ts";
import { SUSPENSION_EFFECTS } from "../../../domain/mechanics/suspension-effect.ts";

async function findDuplicateCertificate(
  db: Database,
  { userId, certNumber }: MechanicProfile,
): Promise<DispatchMechanic["duplicateCertificate"]> {
  const mechanics = await db
    .select({
      userId: mechanicProfiles.userId,
      legalName: mechanicProfiles.legalName,
      status: mechanicProfiles.status,
    })
    .from(mechanicProfiles)
    .where(
      and(
        eq(
          createCertificateKey(mechanicProfiles.certNumber),
          createCertificateKey(certNumber),
        ),
        ne(mechanicProfiles.userId, userId),
      ),
    )
    .orderBy(mechanicProfiles.appliedAt)
    .limit(LIMITS.defaultPageSize);
  const retainedCount = await db.$count(
    retainedCertificates,
    eq(
      createCertificateKey(retainedCertificates.certNumber),
      createCertificateKey(certNumber),
    ),
  );

  const isRetained = retainedCount > 0;
  return mechanics.length > 0 || isRetained ? { mechanics, isRetained } : null;
}

async function listAffectedJobs(
  db: Database,
  mechanicId: string,
): Promise<DispatchMechanic["affectedJobs"]> {
  const jobsInProgress = await listJobsInProgress(db, mechanicId);

  return jobsInProgress.flatMap((job) => {
    const suspensionEffect = SUSPENSION_EFFECTS[job.status];
    return suspensionEffect ? [{ ...job, suspensionEffect }] : [];
  });
}

export async function getDispatchMechanic(
  db: Database,
  mechanicId: string,
): Promise<DispatchMechanic> {
  const profile = await getMechanicProfile(db, mechanicId);
  const { email, phone } = await getUser(db, mechanicId);

  return {
    ...profile,
    email,
    phone,
    allowedActions: getMechanicActions(
      profile.status,
      profile.pendingQualifications,
    ),
    duplicateCertificate: await findDuplicateCertificate(db, profile),
    decisions: await listMechanicDecisions(db, mechanicId),
    affectedJobs: await listAffectedJobs(db, mechanicId),
    offeredQuoteCount: await countOfferedQuotes(db, mechanicId),
  };
}
