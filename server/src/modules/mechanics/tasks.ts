import {
  definePeriodicTask,
  EVERY_MINUTE,
} from "../../services/tasks/define-task.ts";
import { checkDocuments } from "./check-documents.ts";

export const mechanicTasks = [
  definePeriodicTask(
    "check_qualification_documents",
    EVERY_MINUTE,
    checkDocuments,
  ),
];
