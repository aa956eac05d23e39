import { expect, it } from "vitest";
import { addAircraft } from "../factories/aircraft.ts";
import { createApprovedApplicant } from "../factories/applications.ts";
import { approveChange, requestChange } from "../factories/change-requests.ts";
import { postIncidentReport } from "../factories/incident-reports.ts";
import { advanceJob } from "../factories/jobs.ts";
import { putLocation, setLocationSharing } from "../factories/locations.ts";
import { sendMessage } from "../factories/messages.ts";
import { payJob } from "../factories/payments.ts";
import { submitPayoutAccount } from "../factories/payouts.ts";
import { createQuotedJob, hireQuote, offerQuote } from "../factories/quotes.ts";
import {
  createApprovedMechanic,
  createDispatcher,
  createOperator,
} from "../factories/users.ts";
import { CAPTURED_CARD_NUMBER } from "../fakes/fake-payment-processor.ts";
import {
  createScenario,
  getOperation,
  OPERATIONS,
  sendValidRequest,
} from "../operations/operations.ts";
import { getSuccessBody } from "../support/clients.ts";

const FEE_OR_NET_PATTERN = /feePercent|FeeCents|NetCents/;

const VALUES = {
  operatorPhone: "3035550142",
  accessNote: "Gate code 7731",
  mechanicPhone: "7205550199",
  legalName: "Dana Marie Ortiz",
  certNumber: "3456789XY",
  hiredQuote: "I have the brushes in stock",
  losingQuote: "I can bring a loaner unit",
  position: "39.61234",
  message: "Meet me at the fuel truck",
  incident: "The cowling was scratched",
  cardNumber: CAPTURED_CARD_NUMBER,
  accountNumber: "000987654321",
};

async function createQuotedScenario() {
  const competitor = await createApprovedMechanic();
  const quotedJob = await createQuotedJob({
    operator: await createOperator({ phone: VALUES.operatorPhone }),
    mechanic: await createApprovedApplicant({
      phone: VALUES.mechanicPhone,
      legalName: VALUES.legalName,
      certNumber: VALUES.certNumber,
    }),
    accessNote: VALUES.accessNote,
    quoteValues: { note: VALUES.hiredQuote },
  });
  const { job, operator, mechanic } = quotedJob;
  await offerQuote(competitor, job, { note: VALUES.losingQuote });
  await getSuccessBody(
    submitPayoutAccount(mechanic, { accountNumber: VALUES.accountNumber }),
  );

  return {
    ...quotedJob,
    competitor,
    dispatcher: await createDispatcher(),
    otherOperator: await createOperator(),
    aircraft: await addAircraft(operator, { tailNumber: job.tailNumber }),
  };
}

async function hireAndDepart({ job, operator, mechanic, quote }) {
  await hireQuote(operator, quote);
  await advanceJob({ job, mechanic }, "en_route");
  await getSuccessBody(setLocationSharing(mechanic, job, true));
  await getSuccessBody(
    putLocation(mechanic, job, { lat: Number(VALUES.position) }),
  );
  await sendMessage(operator, job, { text: VALUES.message });
  await approveChange(operator, await requestChange(mechanic, job));
  await getSuccessBody(
    postIncidentReport(operator, job, { description: VALUES.incident }),
  );
}

/** The concatenated responses of every GET operation. */
async function readAllOperations(viewer, scenario) {
  const responses = await Promise.all(
    OPERATIONS.filter(({ method }) => method === "get").map((operation) =>
      sendValidRequest(viewer, operation, scenario),
    ),
  );

  return responses.map((response) => response.text).join("\n");
}

function listFieldsIn(text, { operator, mechanic }) {
  const { idDocKey, selfieKey } = mechanic.application;
  const values = {
    ...VALUES,
    operatorEmail: operator.email,
    mechanicEmail: mechanic.email,
    idDocKey,
    selfieKey,
  };
  const fields = Object.keys(values).filter((name) =>
    text.includes(values[name]),
  );

  return FEE_OR_NET_PATTERN.test(text) ? [...fields, "feeAndNet"] : fields;
}

const OPERATOR_FIELDS = ["operatorEmail", "operatorPhone", "accessNote"];
const MECHANIC_FIELDS = [
  "mechanicEmail",
  "mechanicPhone",
  "legalName",
  "certNumber",
  "idDocKey",
  "selfieKey",
  "feeAndNet",
];
const QUOTE_FIELDS = ["hiredQuote", "losingQuote"];

it.each([
  ["operator", [...OPERATOR_FIELDS, ...QUOTE_FIELDS]],
  ["mechanic", [...MECHANIC_FIELDS, "hiredQuote"]],
  ["competitor", ["losingQuote", "feeAndNet"]],
  ["otherOperator", []],
])(
  "before the match shows the %s only %j",
  async (viewerName, expectedFields) => {
    const scenario = await createQuotedScenario();

    const text = await readAllOperations(scenario[viewerName], scenario);

    expect(listFieldsIn(text, scenario).sort()).toEqual(
      expectedFields.toSorted(),
    );
  },
);

it.each([
  [
    "operator",
    [
      ...OPERATOR_FIELDS,
      ...QUOTE_FIELDS,
      "mechanicPhone",
      "legalName",
      "certNumber",
      "position",
      "message",
      "incident",
    ],
  ],
  [
    "mechanic",
    [
      ...MECHANIC_FIELDS,
      "hiredQuote",
      "operatorPhone",
      "accessNote",
      "position",
      "message",
    ],
  ],
  [
    "dispatcher",
    [
      ...OPERATOR_FIELDS,
      ...MECHANIC_FIELDS,
      ...QUOTE_FIELDS,
      "position",
      "incident",
    ],
  ],
  ["competitor", ["losingQuote", "feeAndNet"]],
  ["otherOperator", []],
])(
  "from the match to the payment shows the %s only %j",
  async (viewerName, expectedFields) => {
    const scenario = await createQuotedScenario();

    await hireAndDepart(scenario);
    const enRouteText = await readAllOperations(scenario[viewerName], scenario);
    await payJob(await advanceJob(scenario, "done"));
    const paidText = await readAllOperations(scenario[viewerName], scenario);

    expect(listFieldsIn(enRouteText + paidText, scenario).sort()).toEqual(
      expectedFields.toSorted(),
    );
  },
);

it.each([
  "previewBudget",
  "postJob",
  "raiseBudget",
  "hireQuote",
  "approveChange",
  "declineChange",
  "cancelJob",
  "payJob",
])(
  "omits the fee and the net from the operator's %s response",
  async (operationName) => {
    const operation = getOperation(operationName);
    const scenario = await createScenario(operation);

    const response = await sendValidRequest(
      scenario.operator,
      operation,
      scenario,
    );

    expect(response.text).toMatch(/totalCents/i);
    expect(response.text).not.toMatch(FEE_OR_NET_PATTERN);
  },
);
