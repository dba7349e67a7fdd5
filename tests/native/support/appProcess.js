/**
 * appProcess.js
 * The process that this copy of the fakes belongs to.
 */

import createProcess from "./createProcess";

export default globalThis.launchingProcess ?? createProcess();
