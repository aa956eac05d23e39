export function ConversationsScreen(): null {
  return null;
}
