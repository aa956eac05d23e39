import { pageQuerySchema } from "../../db/pagination.ts";
import { defineRoute } from "../../http/define-route.ts";
import { idParamsSchema } from "../../http/field-schemas.ts";
import { jobSchema } from "../../views/jobs/job-schema.ts";
import { priceSchema } from "../../views/pricing/price-view.ts";
import { hireQuote } from "./hire-quote.ts";
import { offerQuote } from "./offer-quote.ts";
import { previewQuote } from "./preview-quote.ts";
import { getQuoteDefaults } from "../../views/quotes/get-quote-defaults.ts";
import {
  jobQuotePageSchema,
  openQuotePageSchema,
  pastQuotePageSchema,
  quoteDefaultsSchema,
  quoteSchema,
} from "../../views/quotes/schemas.ts";
import { offerQuoteSchema, previewQuoteSchema } from "./schemas.ts";
import { listJobQuotes } from "../../views/quotes/list-job-quotes.ts";
import { listOpenQuotes } from "../../views/quotes/list-open-quotes.ts";
import { listPastQuotes } from "../../views/quotes/list-past-quotes.ts";
import { withdrawQuote } from "./withdraw-quote.ts";

export const quoteRoutes = [
  defineRoute({
    operationId: "offerQuote",
    summary: "Offer a quote, withdrawing the mechanic's earlier one",
    method: "post",
    path: "/jobs/{id}/quotes",
    roles: ["mechanic"],
    request: { params: idParamsSchema, body: offerQuoteSchema },
    status: 201,
    response: quoteSchema,
    handle: ({ context, user, params, body }) =>
      offerQuote(context, user, params.id, body),
  }),

  defineRoute({
    operationId: "previewQuote",
    summary: "Calculate a quote's total and net without offering it",
    method: "post",
    path: "/jobs/{id}/quotes/preview",
    roles: ["mechanic"],
    request: { params: idParamsSchema, body: previewQuoteSchema },
    response: priceSchema,
    handle: ({ context, user, params, body }) =>
      previewQuote(context, user, params.id, body),
  }),

  defineRoute({
    operationId: "listJobQuotes",
    summary:
      "List a job's offered, hired and lost quotes, soonest first. A mechanic gets only their own",
    method: "get",
    path: "/jobs/{id}/quotes",
    roles: ["operator", "mechanic", "dispatcher"],
    request: { params: idParamsSchema, query: pageQuerySchema },
    response: jobQuotePageSchema,
    handle: ({ context, user, params, query }) =>
      listJobQuotes(context, user, params.id, query),
  }),

  defineRoute({
    operationId: "hireQuote",
    summary: "Hire a quote's mechanic and mark the other quotes lost",
    method: "post",
    path: "/quotes/{id}/hire",
    roles: ["operator"],
    permission: "approve_work",
    request: { params: idParamsSchema },
    response: jobSchema,
    handle: ({ context, user, params }) => hireQuote(context, user, params.id),
  }),

  defineRoute({
    operationId: "withdrawQuote",
    summary: "Withdraw an offered quote",
    method: "post",
    path: "/quotes/{id}/withdraw",
    roles: ["mechanic"],
    request: { params: idParamsSchema },
    response: quoteSchema,
    handle: ({ context, user, params }) =>
      withdrawQuote(context, user, params.id),
  }),

  defineRoute({
    operationId: "listOpenQuotes",
    summary: "List the mechanic's offered quotes with their jobs, newest first",
    method: "get",
    path: "/mechanic/quotes",
    roles: ["mechanic"],
    request: { query: pageQuerySchema },
    response: openQuotePageSchema,
    handle: ({ context, user, query }) => listOpenQuotes(context, user, query),
  }),

  defineRoute({
    operationId: "listPastQuotes",
    summary:
      "List the mechanic's withdrawn and lost quotes with their outcomes, newest first",
    method: "get",
    path: "/mechanic/past-quotes",
    roles: ["mechanic"],
    request: { query: pageQuerySchema },
    response: pastQuotePageSchema,
    handle: ({ context, user, query }) => listPastQuotes(context, user, query),
  }),

  defineRoute({
    operationId: "getQuoteDefaults",
    summary: "Get the rate and call-out of the mechanic's latest quote",
    method: "get",
    path: "/mechanic/quote-defaults",
    roles: ["mechanic"],
    request: {},
    response: quoteDefaultsSchema,
    handle: ({ context, user }) => getQuoteDefaults(context.db, user.id),
  }),
];
