import { POLICY_URLS, SUPPORT_EMAIL } from "../../api/settings";
import type { IconName } from "../ui";
import type { LinkTarget } from "./ExternalLink";

export interface HelpLink {
  title: string;
  shortTitle: string;
  icon: IconName;
  target: LinkTarget;
}

export const POLICY_LINKS: HelpLink[] = POLICY_URLS
  ? [
      {
        title: "Terms of service",
        shortTitle: "Terms",
        icon: "document-text-outline",
        target: { kind: "web", address: POLICY_URLS.termsUrl },
      },
      {
        title: "Privacy policy",
        shortTitle: "Privacy",
        icon: "lock-closed-outline",
        target: { kind: "web", address: POLICY_URLS.privacyUrl },
      },
    ]
  : [];

const SUPPORT_LINKS: HelpLink[] = SUPPORT_EMAIL
  ? [
      {
        title: "Contact support",
        shortTitle: "Support",
        icon: "help-buoy-outline",
        target: { kind: "email", address: SUPPORT_EMAIL },
      },
    ]
  : [];

export const HELP_LINKS = [...POLICY_LINKS, ...SUPPORT_LINKS];
