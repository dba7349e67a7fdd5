/**
 * microphoneErrors.js
 * What both twins of microphone.js say when they cannot record.
 */

import { UserError } from "../../../core/errors";

const OR_IMPORT = "You can still import an MP3.";

export const microphoneDenied = (remedy) =>
  Object.assign(
    new UserError("The microphone is blocked.", `${remedy} ${OR_IMPORT}`),
    { denied: true },
  );

export const microphoneUnavailable = (
  cause = "Check that there is one, and that no call or other app is using it.",
) => new UserError("Couldn't start the microphone.", `${cause} ${OR_IMPORT}`);
