import { defineRoute } from "../../http/define-route.ts";
import { editApplication } from "./edit-application.ts";
import { editProfile } from "./edit-profile.ts";
import { levelPageSchema } from "../../domain/mechanics/level-schemas.ts";
import { LEVEL_TERMS, LEVELS } from "../../domain/mechanics/levels.ts";
import { getMechanicProfile } from "../../views/mechanics/profile-view.ts";
import { mechanicProfileSchema } from "../../views/mechanics/schemas.ts";
import {
  applicationSchema,
  editApplicationSchema,
  updateProfileSchema,
} from "./schemas.ts";
import { submitApplication } from "./submit-application.ts";

export const mechanicRoutes = [
  defineRoute({
    operationId: "submitApplication",
    summary:
      "Apply or resubmit. A new legal name, certificate number or ID image returns the mechanic to pending",
    method: "put",
    path: "/mechanic/application",
    roles: ["mechanic"],
    request: { body: applicationSchema },
    response: mechanicProfileSchema,
    handle: ({ context, user, body }) => submitApplication(context, user, body),
  }),

  defineRoute({
    operationId: "editApplication",
    summary:
      "Change only the given fields of an application. A rejected one is resubmitted",
    method: "patch",
    path: "/mechanic/application",
    roles: ["mechanic"],
    request: { body: editApplicationSchema },
    response: mechanicProfileSchema,
    handle: ({ context, user, body }) => editApplication(context, user, body),
  }),

  defineRoute({
    operationId: "getMechanicProfile",
    summary: "Get the caller's mechanic profile. 404 before they have applied",
    method: "get",
    path: "/mechanic/profile",
    roles: ["mechanic"],
    request: {},
    response: mechanicProfileSchema,
    handle: ({ context, user }) => getMechanicProfile(context.db, user.id),
  }),

  defineRoute({
    operationId: "updateMechanicProfile",
    summary:
      "Change duty, base, radius, profile photo, experience, or qualifications and their documents",
    method: "patch",
    path: "/mechanic/profile",
    roles: ["mechanic"],
    request: { body: updateProfileSchema },
    response: mechanicProfileSchema,
    handle: ({ context, user, body }) => editProfile(context, user, body),
  }),

  defineRoute({
    operationId: "listLevels",
    summary: "List every level with its terms, lowest first",
    method: "get",
    path: "/mechanic/levels",
    roles: ["mechanic"],
    request: {},
    response: levelPageSchema,
    handle: async () => ({
      items: LEVELS.map((level) => LEVEL_TERMS[level]),
      nextCursor: null,
    }),
  }),
];
