/**
 * index.js
 * The packs on the website, in the order shown.
 */

import family from "./family.js";
import funny from "./funny.js";
import groupChats from "./groupChats.js";
import relationship from "./relationship.js";

export const PACKS = [funny, relationship, family, groupChats];
