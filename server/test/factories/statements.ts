import { parse } from "csv-parse/sync";
import { getSuccessBody } from "../support/clients.ts";
import { clock } from "../support/test-server.ts";

/** 30 days to either side of the test clock. */
export function createCurrentRange() {
  const formatDate = (dayOffset) =>
    new Date(clock.now().getTime() + dayOffset * 86_400_000)
      .toISOString()
      .slice(0, 10);

  return { from: formatDate(-30), to: formatDate(30) };
}

export function fetchStatement(user, range = createCurrentRange()) {
  return getSuccessBody(user.client.get("/statements").query(range));
}

export function requestStatementCsv(user, range = createCurrentRange()) {
  return user.client.get("/statements.csv").query(range);
}

/** The CSV's rows, keyed by its header. */
export async function fetchStatementRows(user, range) {
  const { text } = await requestStatementCsv(user, range).expect(200);
  return parse(text, { bom: true, columns: true });
}

export function putPurchaseOrder({ job, operator }, purchaseOrder) {
  return operator.client
    .put(`/jobs/${job.id}/purchase-order`)
    .send({ purchaseOrder });
}
