import { getSuccessBody } from "../support/clients.ts";

export function addAircraft(operator, values = {}) {
  return getSuccessBody(
    operator.client
      .post("/aircraft")
      .send({ tailNumber: "N412KA", aircraftType: "King Air B200", ...values }),
  );
}

export async function listAircraft(operator) {
  const page = await getSuccessBody(operator.client.get("/aircraft"));
  return page.items;
}
