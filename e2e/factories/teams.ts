import { createAccount, createOperator } from "./accounts";

export async function createMember(
  server,
  manager,
  { teamRole, displayName, phone = null },
) {
  const account = await createAccount(server);
  const invitation = await manager.api.post("/account/invitations", {
    email: account.email,
    teamRole,
  });
  await account.api.post(`/invitations/${invitation.id}/accept`, {
    displayName,
  });

  return { ...account, user: await account.api.patch("/me", { phone }) };
}

export async function createTeam(server) {
  const manager = await createOperator(server, { displayName: "Alex Reed" });
  await manager.api.patch("/account", { companyName: "Front Range Charter" });
  const crew = await createMember(server, manager, {
    teamRole: "crew",
    displayName: "Kim Osei",
    phone: "3035550102",
  });
  const billing = await createMember(server, manager, {
    teamRole: "billing",
    displayName: "Max Vidal",
  });

  const user = await manager.api.patch("/me", { phone: "3035550101" });
  return { manager: { ...manager, user }, crew, billing };
}
