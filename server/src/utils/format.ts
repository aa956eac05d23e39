const usdFormat = new Intl.NumberFormat("en-US", {
  style: "currency",
  currency: "USD",
});

/** 62750 → "$627.50", and -2250 → "−$22.50" */
export function formatCents(cents: number): string {
  return usdFormat.format(cents / 100).replace("-", "−");
}

/** Omits zero cents: 80000 → "$800" */
export function formatCentsCompact(cents: number): string {
  return formatCents(cents).replace(/\.00$/, "");
}

/** Collapses whitespace and truncates to `maxLength` code points. */
export function createExcerpt(text: string, maxLength = 140): string {
  const codePoints = [...text.replace(/\s+/g, " ")];
  return codePoints.length <= maxLength
    ? codePoints.join("")
    : `${codePoints.slice(0, maxLength - 1).join("")}…`;
}
