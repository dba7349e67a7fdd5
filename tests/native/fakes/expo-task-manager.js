/** expo-task-manager: holds the tasks that the system may run. */

import app from "../support/appProcess";

export function defineTask(name, task) {
  app.handlers[name] = task;
}
