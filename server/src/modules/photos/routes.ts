import { defineRoute } from "../../http/define-route.ts";
import { readUpload, UPLOAD_FIELD } from "./read-upload.ts";
import { uploadedPhotoSchema } from "./schemas.ts";
import { uploadPhoto } from "./upload-photo.ts";

export const photoRoutes = [
  defineRoute({
    operationId: "uploadPhoto",
    summary: "Upload a JPEG, PNG or WebP photo",
    method: "post",
    path: "/photos",
    roles: ["operator", "mechanic"],
    request: {},
    uploadField: UPLOAD_FIELD,
    status: 201,
    response: uploadedPhotoSchema,
    handle: async ({ context, user, request, response }) =>
      uploadPhoto(context, user, await readUpload(request, response)),
  }),
];
