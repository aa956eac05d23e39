import { Router, urlencoded } from "express";
import type { FakePaymentProcessor } from "../test/fakes/fake-payment-processor.ts";

export const PROCESSOR_PAGES_PATH = "/dev/processor";

function renderPage(body: string): string {
  return `<!doctype html><meta name="viewport" content="width=device-width"><title>Fake processor</title>${body}`;
}

/** The pages that a vendor hosts: the cardholder's confirmation and the account holder's identity checks. */
export function createProcessorPages(processor: FakePaymentProcessor): Router {
  const router = Router();
  const pages = [
    {
      name: "confirmations",
      title: "Confirm the charge",
      answer: processor.answerConfirmation,
    },
    {
      name: "verifications",
      title: "Verify your identity",
      answer: processor.answerVerification,
    },
  ];

  for (const { name, title, answer } of pages) {
    router
      .route(`${PROCESSOR_PAGES_PATH}/${name}/:id`)
      .get((_request, response) => {
        response.send(
          renderPage(
            `<h1>${title}</h1><form method="post"><button name="answer" value="pass">Pass</button> <button name="answer" value="fail">Fail</button></form>`,
          ),
        );
      })
      .post(urlencoded(), (request, response) => {
        answer(request.params.id, request.body?.answer === "pass");
        response.send(renderPage("<p>Done. Go back to Rampside.</p>"));
      });
  }

  return router;
}
