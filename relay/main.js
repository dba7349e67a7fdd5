/**
 * main.js
 * The relay alone, with no website: `npm run relay`.
 */

import { serve } from "./serve.js";

await serve(process.env);
