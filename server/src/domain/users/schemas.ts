import { z } from "zod";
import { userRole } from "../../db/schema/users.ts";

export const userRoleSchema = z
  .enum(userRole.enumValues)
  .meta({ id: "UserRole" });
