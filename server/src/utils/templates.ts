import { readFileSync } from "node:fs";
import Handlebars from "handlebars";

const TEMPLATE_DIRECTORY = new URL("../../data/templates/", import.meta.url);

export function readTemplateFile(fileName: string): string {
  return readFileSync(new URL(fileName, TEMPLATE_DIRECTORY), "utf8");
}

/** Compiles `data/templates/<name>.hbs`. Handlebars escapes each `{{value}}` as HTML. */
export function compileTemplate<Values>(
  name: string,
): Handlebars.TemplateDelegate<Values> {
  return Handlebars.compile<Values>(readTemplateFile(`${name}.hbs`));
}
