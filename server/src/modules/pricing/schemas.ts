import { z } from "zod";
import { budgetCentsSchema } from "../../domain/jobs/schemas.ts";

export const previewBudgetSchema = z
  .object({ budgetCents: budgetCentsSchema })
  .meta({ id: "PreviewBudgetRequest" });
