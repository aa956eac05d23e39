import { defineRoute } from "../../http/define-route.ts";
import { idParamsSchema } from "../../http/field-schemas.ts";
import { blockListSchema, listBlocks } from "../../views/blocks/list-blocks.ts";
import { addBlock } from "./add-block.ts";
import { removeBlock } from "./remove-block.ts";

export const blockRoutes = [
  defineRoute({
    operationId: "listBlocks",
    summary:
      "List the mechanics or operator accounts that the caller has blocked",
    method: "get",
    path: "/blocks",
    roles: ["operator", "mechanic"],
    request: {},
    response: blockListSchema,
    handle: ({ context, user }) => listBlocks(context.db, user),
  }),

  defineRoute({
    operationId: "addBlock",
    summary:
      "Block a mechanic or an operator account from future jobs, and withdraw the quotes between the two",
    method: "put",
    path: "/blocks/{id}",
    roles: ["operator", "mechanic"],
    permission: "manage_account",
    request: { params: idParamsSchema },
    handle: ({ context, user, params }) => addBlock(context, user, params.id),
  }),

  defineRoute({
    operationId: "removeBlock",
    summary: "Remove the caller's block on a mechanic or an operator account",
    method: "delete",
    path: "/blocks/{id}",
    roles: ["operator", "mechanic"],
    permission: "manage_account",
    request: { params: idParamsSchema },
    handle: ({ context, user, params }) =>
      removeBlock(context.db, user, params.id),
  }),
];
