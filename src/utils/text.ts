/** Joins the parts that are present: "King Air B200 · Denver Intl" */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(" · ");
}

/** formatCount(3, "quote") → "3 quotes" */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count.toLocaleString("en-US")} ${count === 1 ? singular : plural}`;
}

export function appendUnreadCount(
  label: string,
  unreadCount: number | undefined,
): string {
  return unreadCount ? `${label}, ${unreadCount} unread` : label;
}

/** "Front Range Charter" → "FR" */
export function getInitials(name: string): string {
  return name
    .split(" ")
    .slice(0, 2)
    .map((word) => [...word][0])
    .join("")
    .toUpperCase();
}

/** "Denver International Airport" → "Denver Intl" */
export function shortenAirportName(name: string): string {
  return name.replace(/ Airport$/, "").replace("International", "Intl");
}

/** "3035550142" → "(303) 555-0142". A number outside North America is returned as stored. */
export function formatPhoneNumber(phone: string): string {
  return phone.replace(/^(?:\+?1)?([2-9]\d{2})(\d{3})(\d{4})$/, "($1) $2-$3");
}

/** The subtitle of an inbox. */
export function describeUnreadCount(unreadCount: number): string {
  return unreadCount === 0 ? "All caught up" : `${unreadCount} unread`;
}

/** The length of a paged list as far as it has loaded: "None", "7" or "20+". */
export function formatLoadedCount(
  loadedCount: number,
  hasNextPage: boolean,
): string {
  return loadedCount === 0 ? "None" : `${loadedCount}${hasNextPage ? "+" : ""}`;
}
