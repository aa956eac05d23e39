import { createHash } from "node:crypto";
import type { Response } from "express";
import { compileTemplate, readTemplateFile } from "../../utils/templates.ts";

interface PageValues {
  title: string;
  /** The page opens this link when it loads, and asks not to be indexed. */
  appUrl?: string;
  supportEmail?: string;
}

const styleSheet = readTemplateFile("page.css");
const renderLayout = compileTemplate<PageValues & { styleSheet: string }>(
  "page",
);

const CONTENT_TEMPLATES = {
  openApp: compileTemplate<PageValues>("open-app"),
  deleteAccount: compileTemplate<PageValues>("delete-account"),
};

/** A page runs no script and loads nothing. Only its own style sheet applies. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash("sha256").update(styleSheet).digest("base64")}'`,
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join("; ");

export function sendPage(
  response: Response,
  name: keyof typeof CONTENT_TEMPLATES,
  values: PageValues,
): void {
  const html = renderLayout(
    { ...values, styleSheet },
    { partials: { content: CONTENT_TEMPLATES[name] } },
  );

  response.set("Content-Security-Policy", CONTENT_SECURITY_POLICY).send(html);
}
