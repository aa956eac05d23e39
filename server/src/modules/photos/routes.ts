import { defineRoute } from "../../http/define-route.ts";
import { getPhoto } from "./get-photo.ts";
import { readUpload, UPLOAD_FIELD } from "./read-upload.ts";
import {
  photoParamsSchema,
  photoQuerySchema,
  uploadedPhotoSchema,
} from "./schemas.ts";
import { uploadPhoto } from "./upload-photo.ts";

export const photoRoutes = [
  defineRoute({
    operationId: "uploadPhoto",
    summary: "Upload a JPEG, PNG or WebP photo",
    method: "post",
    path: "/photos",
    roles: ["operator", "mechanic"],
    permission: "request_work",
    request: {},
    uploadField: UPLOAD_FIELD,
    status: 201,
    response: uploadedPhotoSchema,
    handle: ({ context, user, request, response }) =>
      uploadPhoto(context, user, () => readUpload(request, response)),
  }),

  defineRoute({
    operationId: "getPhoto",
    summary: "Download a photo or its thumbnail",
    method: "get",
    path: "/photos/{key}",
    roles: "any",
    request: { params: photoParamsSchema, query: photoQuerySchema },
    downloadType: "image/jpeg",
    async handle({ context, user, params, query, response }) {
      const { jpeg, isCacheable } = await getPhoto(
        context,
        user,
        params.key,
        query.size,
      );

      if (isCacheable) {
        response
          .set("Cache-Control", "private, max-age=86400, immutable")
          .vary("Authorization");
      }
      response.type("image/jpeg").send(jpeg);
    },
  }),
];
