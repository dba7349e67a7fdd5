/**
 * index.js
 * The entry point, both for the screens and for work that the system starts without them.
 */

import { registerRootComponent } from "expo";
import App from "./App";

registerRootComponent(App);
