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

/** The text of an amount field, which shows the "$" as a prefix: 80000 → "800" */
export function formatCentsForInput(cents: number): string {
  return formatCentsCompact(cents).replace("$", "");
}

/** 2250 → "−$22.50" */
export function formatDeduction(cents: number): string {
  return `−${formatCents(cents)}`;
}

/** 8500 → "+$85.00" */
export function formatAddition(cents: number): string {
  return `+${formatCents(cents)}`;
}

/** 8500 → "+$85.00", and -8500 → "−$85.00" */
export function formatSignedCents(cents: number): string {
  return cents < 0 ? formatCents(cents) : formatAddition(cents);
}
