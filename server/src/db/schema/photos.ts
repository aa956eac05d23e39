import { sql } from "drizzle-orm";
import { index, integer, pgEnum, pgTable, uuid } from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { users } from "./users.ts";

export const photoPurpose = pgEnum("photo_purpose", [
  "job",
  "message",
  "identity",
  "profile",
  "work",
]);

export type PhotoPurpose = (typeof photoPurpose.enumValues)[number];

export const photos = pgTable(
  "photos",
  {
    key: uuid().primaryKey(),
    uploaderId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null until the photo is attached. It then decides who may fetch the photo, and never changes. */
    purpose: photoPurpose(),
    bytes: integer().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index("photos_uploader_index").on(table.uploaderId),
    index("photos_unattached_index")
      .on(table.createdAt)
      .where(sql`${table.purpose} is null`),
  ],
);

export type PhotoRow = typeof photos.$inferSelect;
