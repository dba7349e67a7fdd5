/**
 * limits.js
 * Every limit that the app, the editor and the relay must agree on.
 */

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
export const MEGABYTE = 1024 * 1024;

// Boards
export const MAX_GROUP_NAME_LENGTH = 40;
export const MAX_LABEL_LENGTH = 24;
export const MAX_NICKNAME_LENGTH = 24;
export const MAX_SOUNDS = 48;
export const MAX_SOUND_MS = 10 * SECOND;
// Encoders pad the end, so a 10 s clip may decode a little longer.
export const MAX_DECODED_SOUND_MS = MAX_SOUND_MS + 50;
export const MAX_SOUND_BYTES = 2 * MEGABYTE;
// Sounds that merges left off a full board: nine more boards' worth.
export const MAX_WAITING_SOUNDS = 9 * MAX_SOUNDS;
export const MAX_STORED_SOUNDS = MAX_SOUNDS + MAX_WAITING_SOUNDS;
// Only a file from before this many deletions can bring a deleted sound back.
export const MAX_REMOVALS = 10000;
// Room for some 700 moves into one gap, after which all places are dealt again.
export const MAX_PLACE_DIGITS = 200;
// For revisions and times: far below where adding one would stop being exact.
export const MAX_COUNTER = 2 ** 48;
export const DELETED_LIFETIME_DAYS = 30;
export const DELETED_LIFETIME_MS = DELETED_LIFETIME_DAYS * DAY;

// Group files
export const GROUP_FILE_FORMAT = 1;
export const MAX_SHARED_FILE_BYTES = 15 * MEGABYTE;
// Room for every stored sound, twice over for macOS's extra entries.
export const MAX_ARCHIVE_ENTRIES = 1000;
// Room for a board that is at each of its limits at once.
export const MAX_MANIFEST_BYTES = 4 * MEGABYTE;
// Room for 48 sounds of the largest size.
export const MAX_GROUP_FILE_BYTES = 100 * MEGABYTE;

// Sending and receiving
export const HOLD_MS = 400;
export const SEND_INTERVAL_MS = 5 * SECOND;
// A hold that has not reached the relay in this time never will.
export const SEND_PATIENCE_MS = 8 * SECOND;
// A sound that arrives later than this has lost its moment, and stays silent.
export const FRESH_BING_MS = 10 * MINUTE;
export const ACTIVITY_LENGTH = 100;

// Members
// How long one is still counted after the relay has lost its card.
export const LOST_MEMBER_PATIENCE_MS = 14 * DAY;
// Present and past, in one group.
export const MAX_KNOWN_DEVICES = 512;

// Backups
export const BACKUP_FORMAT = 1;
// Android reads another app's file at 32-bit positions.
export const MAX_BACKUP_BYTES = 2 ** 31 - 1;
export const MAX_BACKUP_JSON_BYTES = 16 * MEGABYTE;

// Encryption: one plaintext size for each kind, so that length tells the relay nothing.
export const KEY_BYTES = 32;
export const NONCE_BYTES = 12;
export const PLAINTEXT_BYTES = 256;
export const CARD_BYTES = 640;
export const TAG_BYTES = 16;
export const CIPHER_BYTES = PLAINTEXT_BYTES + TAG_BYTES;
// The plaintext of a connection offer between two members.
export const OFFER_BYTES = 3072;

// Relay protocol
// Under the 60 s after which common proxies drop an idle connection.
export const HEARTBEAT_MS = 45 * SECOND;
export const KEPT_BINGS = 50;
export const BING_LIFETIME_MS = 72 * HOUR;
export const SUBSCRIPTION_LIFETIME_MS = 180 * DAY;
export const MAX_REQUEST_BYTES = 2048;
// The ciphertext that tells a group's members of its new channel.
export const MAX_HANDOVER_BYTES = 24 * 1024;
export const MAX_SUBSCRIPTIONS_PER_TOPIC = 256;
export const MAX_TOPICS_PER_SUBSCRIPTION = 200;
