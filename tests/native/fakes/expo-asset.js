/** expo-asset: copies a bundled file into the phone's cache. */

import { readFileSync } from "node:fs";
import { basename } from "node:path";
import { CACHE, toUri, writeBytes } from "../support/disk";

export const Asset = {
  fromModule: (source) => ({
    async downloadAsync() {
      const path = `${CACHE}/${basename(source)}`;
      writeBytes(path, readFileSync(source));
      return { localUri: toUri(path) };
    },
  }),
};
