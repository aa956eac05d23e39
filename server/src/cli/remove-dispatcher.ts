import { ConfigError, readDatabaseUrl } from "../config.ts";
import { runWithDatabase } from "../db/database.ts";
import { emailSchema } from "../http/contact-schemas.ts";
import { parseInput } from "../http/problem.ts";
import { removeDispatcher } from "../modules/users/dispatcher-accounts.ts";
import { runCommand } from "./run-command.ts";

await runCommand(async () => {
  const commandArguments = process.argv.slice(2);
  if (commandArguments.length !== 1) {
    throw new ConfigError("Usage: npm run dispatcher:remove -- EMAIL");
  }

  const email = parseInput(emailSchema, commandArguments[0]);

  await runWithDatabase(readDatabaseUrl(process.env), (db) =>
    removeDispatcher(db, email, new Date()),
  );
  console.log(`${email} is no longer a dispatcher and has been signed out.`);
});
