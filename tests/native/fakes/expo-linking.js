/** expo-linking: the URL that launched the app, and those that come later. */

import app from "../support/appProcess";
import { system } from "../support/system";

export const getInitialURL = async () => app.url;

export const addEventListener = (type, listener) => app.listen(type, listener);

export const openURL = async (url) => system.pagesOpened.push(url) > 0;
