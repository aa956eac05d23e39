export function NotificationSettingsScreen(): null {
  return null;
}
