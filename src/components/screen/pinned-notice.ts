import { createContext, type ReactNode } from "react";

/** What `Screen` shows under its header, where it stays in view while the content scrolls. */
export const PinnedNoticeContext = createContext<ReactNode>(null);
