import { z } from "zod";
import { budgetCentsSchema } from "../jobs/schemas.ts";

export const previewBudgetSchema = z
  .object({ budgetCents: budgetCentsSchema })
  .meta({ id: "PreviewBudgetRequest" });
