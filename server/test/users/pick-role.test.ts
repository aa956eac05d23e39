import { describe, expect, it } from "vitest";
import { createOperator, createUser } from "../factories/users.ts";

describe("PUT /me/role", () => {
  it("sets the role and display name", async () => {
    const user = await createUser();

    const response = await user.client
      .put("/me/role")
      .send({ role: "mechanic", displayName: " Nguyễn  Łukasz " });

    expect(response.body).toMatchObject({
      role: "mechanic",
      displayName: "Nguyễn Łukasz",
    });
  });

  it("succeeds when repeated with the same role", async () => {
    const operator = await createOperator();

    const response = await operator.client
      .put("/me/role")
      .send({ role: "operator", displayName: operator.displayName });

    expect(response.status).toBe(200);
  });

  it("rejects a change of role", async () => {
    const operator = await createOperator();

    const response = await operator.client
      .put("/me/role")
      .send({ role: "mechanic", displayName: "Dana" });

    expect(response.body).toMatchObject({
      status: 409,
      code: "role_already_picked",
    });
  });

  it("rejects the dispatcher role", async () => {
    const user = await createUser();

    const response = await user.client
      .put("/me/role")
      .send({ role: "dispatcher", displayName: "Dana" });

    expect(response.status).toBe(400);
  });
});
