/**
 * files.worker.js
 * An entry holds nothing that other chunks could import: WebKit would run it again.
 */

const loading = import("./fileCalls.js");
loading.catch((error) => self.reportError(error));
self.onmessage = async (event) => (await loading).line.receive(event);
