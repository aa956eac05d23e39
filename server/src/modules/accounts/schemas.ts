import { z } from "zod";
import {
  allowBlank,
  createTextSchema,
  nameSchema,
} from "../../http/field-schemas.ts";
import { LIMITS } from "../../limits.ts";

export const updateCompanySchema = z
  .object({
    companyName: allowBlank(nameSchema),
    billingAddress: allowBlank(createTextSchema(LIMITS.billingAddressLength)),
  })
  .partial()
  .meta({
    id: "UpdateCompanyRequest",
    description: "Null or blank text removes a value",
  });

export type UpdateCompanyInput = z.output<typeof updateCompanySchema>;
