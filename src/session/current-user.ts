import { createContext, useContext } from "react";
import type { User } from "../api/generated";

export const CurrentUserContext = createContext<User | null>(null);

/** For components that are mounted only while a user is signed in. */
export function useCurrentUser(): User {
  const user = useContext(CurrentUserContext);
  if (!user) {
    throw new Error("useCurrentUser was called with no signed-in user");
  }

  return user;
}
