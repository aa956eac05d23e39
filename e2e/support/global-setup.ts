import { startHostProcess } from "./host-process";

export default async function createTemplateDatabase() {
  const { message, stop } = await startHostProcess("template-database.ts");
  process.env.TEMPLATE_DATABASE_URL = message;

  return stop;
}
