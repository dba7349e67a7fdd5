/**
 * emojiFinder.js
 * Finds an emoji for a label. Its data is 260 KB: load it only when it is needed.
 */

import keywords from "emojilib";

import { createEmojiFinder } from "../../../core/board/suggestions";
import categories from "../../constants/emoji";

export const emojiFor = createEmojiFinder(
  keywords,
  categories.flatMap(({ emoji }) => emoji),
);
