/**
 * screenHistory.js
 * A phone has no address bar for screens to appear in.
 */

export const screenHistory = undefined;
