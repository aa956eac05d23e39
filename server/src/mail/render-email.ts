import { compileTemplate } from "../utils/templates.ts";
import {
  splitLines,
  type EmailAction,
  type EmailBlock,
  type EmailContent,
  type Table,
  type TableRow,
} from "./email-content.ts";
import type { Email } from "./mailer.ts";

export const OPEN_APP_PATH = "/open";

/** A link when the server has a public address, and otherwise an instruction. */
type CallToAction = { label: string; url: string } | { instruction: string };

const renderHtml = compileTemplate<
  EmailContent & { callToAction: CallToAction }
>("email");

function createCallToAction(
  { phrase, appPath }: EmailAction,
  publicUrl: string | undefined,
): CallToAction {
  if (publicUrl === undefined) {
    return { instruction: `Open the Rampside app to ${phrase}.` };
  }

  // A query value may hold a slash, and the link is easier to read with one.
  const target = encodeURIComponent(appPath).replaceAll("%2F", "/");
  return {
    label: phrase.charAt(0).toUpperCase() + phrase.slice(1),
    url: `${publicUrl}${OPEN_APP_PATH}${target && `?to=${target}`}`,
  };
}

/** Marks every line, so that no part of a user's text can pass for Rampside's own. */
function formatQuotation(introduction: string, texts: string[]): string {
  const lines = texts.flatMap(splitLines).map((line) => `> ${line}`);
  return [introduction, ...lines].join("\n");
}

function formatRow({ label, value }: TableRow): string {
  return `${label}: ${value}`;
}

function formatTable({ rows, total }: Table): string {
  return [...rows, total]
    .map((row) =>
      "quotation" in row
        ? formatQuotation(
            row.quotation.introduction,
            row.quotation.rows.map(formatRow),
          )
        : formatRow(row),
    )
    .join("\n");
}

function formatBlock(block: EmailBlock): string {
  if ("quotation" in block) {
    return formatQuotation(block.quotation.introduction, block.quotation.lines);
  }
  if ("table" in block) {
    return formatTable(block.table);
  }
  if ("details" in block) {
    return block.details.join("\n");
  }

  return "code" in block ? block.code : block.paragraph;
}

function renderText(
  { heading, subheading, blocks, footer }: EmailContent,
  callToAction: CallToAction,
): string {
  return [
    subheading === undefined ? heading : `${heading}\n${subheading}`,
    ...blocks.map(formatBlock),
    "url" in callToAction
      ? `${callToAction.label}: ${callToAction.url}`
      : callToAction.instruction,
    footer,
  ].join("\n\n");
}

/** Renders the same content as HTML and as plain text. */
export function renderEmail(
  to: string,
  content: EmailContent,
  publicUrl: string | undefined,
): Email {
  const callToAction = createCallToAction(content.action, publicUrl);

  return {
    to,
    subject: content.subject,
    text: renderText(content, callToAction),
    html: renderHtml({ ...content, callToAction }),
  };
}
