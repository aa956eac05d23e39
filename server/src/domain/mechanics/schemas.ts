import { z } from "zod";
import { mechanicLevel, mechanicStatus } from "../../db/schema/mechanics.ts";

export const mechanicStatusSchema = z
  .enum(mechanicStatus.enumValues)
  .meta({ id: "MechanicStatus" });

export const mechanicLevelSchema = z
  .enum(mechanicLevel.enumValues)
  .meta({ id: "MechanicLevel" });
