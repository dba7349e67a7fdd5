/** expo-linking: the URL that launched the app, and those that come later. */

import app from "../support/appProcess";

export const getInitialURL = async () => app.url;

export const addEventListener = (type, listener) => app.listen(type, listener);
