export class InvalidReportError extends Error {}
