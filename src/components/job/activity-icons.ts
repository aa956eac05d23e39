import type { Tone } from "../../theme";
import type { IconName } from "../ui";

interface ActivityIcon {
  icon: IconName;
  tone: Tone;
}

const DEFAULT_ICON: ActivityIcon = {
  icon: "ellipse-outline",
  tone: "secondary",
};

const ICONS_BY_TYPE: Partial<Record<string, ActivityIcon>> = {
  posted: { icon: "radio-outline", tone: "secondary" },
  edited: { icon: "create-outline", tone: "secondary" },
  alerted_again: { icon: "radio-outline", tone: "secondary" },
  matched: { icon: "person-outline", tone: "info" },
  arrival_changed: { icon: "time-outline", tone: "emphasis" },
  mechanic_unavailable: { icon: "person-remove-outline", tone: "danger" },
  mechanic_reinstated: { icon: "person-add-outline", tone: "success" },
  en_route: { icon: "navigate-outline", tone: "secondary" },
  working: { icon: "construct-outline", tone: "secondary" },
  paused: { icon: "cube-outline", tone: "emphasis" },
  return_changed: { icon: "time-outline", tone: "emphasis" },
  resumed: { icon: "construct-outline", tone: "secondary" },
  logbook_photo_added: { icon: "book-outline", tone: "info" },
  done: { icon: "checkmark-circle", tone: "success" },
  cancelled: { icon: "close-circle-outline", tone: "danger" },
  expired: { icon: "time-outline", tone: "secondary" },
  change_requested: { icon: "swap-horizontal", tone: "secondary" },
  change_approved: { icon: "checkmark-circle", tone: "success" },
  change_declined: { icon: "close-circle-outline", tone: "secondary" },
  change_withdrawn: { icon: "arrow-undo-outline", tone: "secondary" },
  change_lapsed: { icon: "time-outline", tone: "secondary" },
  payment_failed: { icon: "card-outline", tone: "danger" },
  paid: { icon: "card-outline", tone: "success" },
  refunded: { icon: "arrow-undo-outline", tone: "info" },
  incident_reported: { icon: "flag-outline", tone: "danger" },
  incident_resolved: { icon: "flag-outline", tone: "success" },
};

/** The server words each item, so a type that this version does not know still shows. */
export function getActivityIcon(type: string): ActivityIcon {
  return ICONS_BY_TYPE[type] ?? DEFAULT_ICON;
}
