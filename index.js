/**
 * index.js
 * The entry point, both for the screens and for work that the system starts without them.
 */

import { registerRootComponent } from "expo";
import App from "./App";
import { registerBackgroundWork } from "./src/device/system/lifecycle";
import { whenCaughtUp } from "./src/store/connections";
import { startApp } from "./src/store/startApp";

registerBackgroundWork({ start: startApp, whenCaughtUp });
registerRootComponent(App);
