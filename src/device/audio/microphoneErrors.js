/**
 * microphoneErrors.js
 * What phones and browsers say when they cannot record.
 */

import { UserError } from "../../../core/errors";

const OR_IMPORT = "You can still import an MP3.";

export const microphoneDenied = (remedy, instead = OR_IMPORT) =>
  Object.assign(
    new UserError("The microphone is blocked.", `${remedy} ${instead}`),
    { denied: true },
  );

export const microphoneUnavailable = (
  cause = "Check that there is one, and that no call or other app is using it.",
  instead = OR_IMPORT,
) => new UserError("Couldn't start the microphone.", `${cause} ${instead}`);
