import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { routes } from "../../src/registry.ts";
import { createUser } from "../factories/users.ts";

const dispatchRoutes = routes.filter((route) =>
  route.path.startsWith("/dispatch"),
);

describe.each(["operator", "mechanic", null])("a user with role %s", (role) => {
  it.each(dispatchRoutes)(
    "gets 403 from $method $path",
    async ({ method, path }) => {
      const user = await createUser({ role });

      const response = await user.client[method](
        path.replace(/\{\w+\}/g, randomUUID()),
      );

      expect(response.status).toBe(403);
    },
  );
});
