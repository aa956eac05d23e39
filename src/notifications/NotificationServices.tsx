export function NotificationServices(): null {
  return null;
}
