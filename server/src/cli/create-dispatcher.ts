import { ConfigError, readDatabaseUrl } from "../config.ts";
import { runWithDatabase } from "../db/database.ts";
import { emailSchema } from "../http/contact-schemas.ts";
import { nameSchema } from "../http/field-schemas.ts";
import { parseInput } from "../http/problem.ts";
import { createDispatcher } from "../modules/users/dispatcher-accounts.ts";
import { runCommand } from "./run-command.ts";

await runCommand(async () => {
  const [emailArgument, ...nameArguments] = process.argv.slice(2);
  if (nameArguments.length === 0) {
    throw new ConfigError("Usage: npm run dispatcher:create -- EMAIL NAME");
  }

  const email = parseInput(emailSchema, emailArgument);
  const displayName = parseInput(nameSchema, nameArguments.join(" "));

  await runWithDatabase(readDatabaseUrl(process.env), (db) =>
    createDispatcher(db, { email, displayName }, new Date()),
  );
  console.log(`${displayName} can now sign in as a dispatcher with ${email}.`);
});
