/** Parses whitespace-separated columns into `{ [rowName]: { [columnName]: cell } }`. Blank lines and repeated headers are skipped. */
export function parseTextTable(text) {
  const [[headerLabel, ...columnNames], ...rows] = text
    .trim()
    .split(/\n+/)
    .map((line) => line.split(/ +/));

  return Object.fromEntries(
    rows
      .filter(([rowName]) => rowName !== headerLabel)
      .map(([rowName, ...cells]) => [
        rowName,
        Object.fromEntries(
          columnNames.map((name, index) => [name, cells[index]]),
        ),
      ]),
  );
}
