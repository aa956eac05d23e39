import { z } from "zod";
import { TEAM_PERMISSIONS, TEAM_ROLES } from "../../actor.ts";

export const teamRoleSchema = z
  .enum(TEAM_ROLES, "Pick manager, crew or billing")
  .meta({ id: "TeamRole" });

export const teamPermissionSchema = z
  .enum(TEAM_PERMISSIONS)
  .meta({ id: "TeamPermission" });
