import { defineRoute } from "../../http/define-route.ts";
import { previewBudget } from "./preview-budget.ts";
import { priceSchema } from "../../views/pricing/price-view.ts";
import { previewBudgetSchema } from "./schemas.ts";

export const pricingRoutes = [
  defineRoute({
    operationId: "previewBudget",
    summary: "Calculate what the operator would pay for a budget",
    method: "post",
    path: "/budgets/preview",
    roles: ["operator"],
    request: { body: previewBudgetSchema },
    response: priceSchema,
    handle: ({ context, user, body }) =>
      previewBudget(context, user, body.budgetCents),
  }),
];
