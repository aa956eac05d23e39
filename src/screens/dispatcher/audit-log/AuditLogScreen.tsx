export function AuditLogScreen(): null {
  return null;
}
