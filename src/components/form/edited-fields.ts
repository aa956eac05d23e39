/** A form sends only these, so it cannot overwrite a field that changed elsewhere while it was open. */
export function pickEditedFields<Fields extends object>(
  initialFields: Fields,
  fields: Fields,
): Partial<Fields> {
  const editedFields: Partial<Fields> = {};
  for (const name in fields) {
    if (fields[name] !== initialFields[name]) {
      editedFields[name] = fields[name];
    }
  }

  return editedFields;
}
