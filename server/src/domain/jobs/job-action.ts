import { z } from "zod";

export const jobActionSchema = z
  .enum([
    "accept",
    "quote",
    "decline",
    "edit",
    "hire",
    "raise_budget",
    "cancel",
    "repost",
    "replace_mechanic",
    "change_on_site_member",
    "change_arrival",
    "mark_en_route",
    "mark_working",
    "pause",
    "resume",
    "mark_done",
    "attach_logbook_photo",
    "share_location",
    "open_chat",
    "send_message",
    "send_question",
    "request_change",
    "withdraw_change",
    "decide_change",
    "pay",
    "charge_card",
    "confirm_charge",
    "confirm_direct_payment",
    "review",
    "view_summary",
    "post_follow_up",
    "report_incident",
    "alert_again",
    "invite",
    "complete",
    "close",
    "refund",
  ])
  .meta({
    id: "JobAction",
    description:
      "pay opens the price breakdown; charge_card also requires a done job. send_question is a message between the operator and a mechanic before the match",
  });

export type JobAction = z.output<typeof jobActionSchema>;
