import { expect, it } from "vitest";
import { baseUrl } from "../support/test-server.ts";

it("keeps an idle connection for longer than a load balancer's 60 seconds", async () => {
  const response = await fetch(`${baseUrl}/health`);

  expect(response.headers.get("keep-alive")).toBe("timeout=75");
});
