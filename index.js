/**
 * index.js
 * The entry point, both for the screens and for work that the system starts without them.
 */

import { registerRootComponent } from "expo";
import App from "./App";
import { registerBackgroundWork } from "./src/device/system/lifecycle";
import { startApp } from "./src/store/startApp";
import { whenCaughtUp } from "./src/sync/connections";

registerBackgroundWork({ start: startApp, whenCaughtUp });
registerRootComponent(App);
