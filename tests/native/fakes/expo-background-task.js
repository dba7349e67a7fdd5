/** expo-background-task: registers only a task that is defined, as the real one does. */

import app from "../support/appProcess";
import { system } from "../support/system";

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export async function registerTaskAsync(name, options) {
  if (!app.handlers[name]) throw new Error(`Task '${name}' is not defined`);
  system.backgroundTasks.set(name, options);
}

export async function unregisterTaskAsync(name) {
  system.backgroundTasks.delete(name);
}
