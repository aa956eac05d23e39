import { createDispatcherUser } from "../factories/dispatch";
import { mockRoute } from "./mock-api";
import { renderWithProviders } from "./render";

export function renderDispatcherScreen(element, options = {}) {
  mockRoute("GET /me/unread-counts", { notificationCount: 0, messageCount: 0 });
  return renderWithProviders(element, {
    user: createDispatcherUser(),
    ...options,
  });
}
