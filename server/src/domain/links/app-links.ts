/** The screens that an email can open. Each path is also in the app's `src/navigation/linking.ts`. */
const APP_PATHS = {
  home: "",
  earnings: "earnings",
  invitations: "profile/invitations",
  qualifications: "profile/qualifications",
  application: "applications/{mechanicId}",
  job: "jobs/{jobId}",
  chat: "jobs/{jobId}/chat",
  operatorChat: "jobs/{jobId}/chat?mechanicId={mechanicId}",
  changes: "jobs/{jobId}/change-requests",
  payment: "jobs/{jobId}/payment",
};

const PLACEHOLDER = /\{(\w+)\}/g;
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export type AppScreen = keyof typeof APP_PATHS;

/** Returns Home's path if `ids` lacks one that `screen` needs. */
export function createAppPath(
  screen: AppScreen,
  ids: { jobId?: string | null; mechanicId?: string | null } = {},
): string {
  const path = APP_PATHS[screen]
    .replace("{jobId}", (placeholder) => ids.jobId ?? placeholder)
    .replace("{mechanicId}", (placeholder) => ids.mechanicId ?? placeholder);

  return path.includes("{") ? APP_PATHS.home : path;
}

function isAppPath(path: string): boolean {
  const shape = path.replace(UUID, "{}");

  return (
    !path.includes("{") &&
    Object.values(APP_PATHS).some(
      (appPath) => appPath.replace(PLACEHOLDER, "{}") === shape,
    )
  );
}

/** `path` is untrusted. Anything that `createAppPath` cannot return opens Home. */
export function createAppUrl(path: string): string {
  return `rampside://${isAppPath(path) ? path : APP_PATHS.home}`;
}
