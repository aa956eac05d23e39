export const ID_IMAGE_FIELDS = ["idDocKey", "selfieKey"] as const;

/** What a dispatcher verifies. A change to any of them returns the mechanic to pending. */
export const IDENTITY_FIELDS = [
  "legalName",
  "certNumber",
  ...ID_IMAGE_FIELDS,
] as const;
