/**
 * queries.js
 * Every statement of the SQLite store, prepared once.
 */

const SEALED = "nonce AS nonceB64, cipher AS cipherB64, at";
// Of a topic: its newest bing's time, its cards' digest, and 1 if it has handovers.
const STANDING = `(SELECT max(at) FROM bings WHERE topic = s.topic),
  ifnull((SELECT digest FROM digests WHERE topic = s.topic), ''),
  EXISTS (SELECT 1 FROM handovers WHERE topic = s.topic)`;

export function prepareQueries(db) {
  const rows = (sql) => db.prepare(sql);
  const values = (sql) => db.prepare(sql).pluck();
  return {
    addDevice: rows("INSERT OR IGNORE INTO devices VALUES (?, ?)"),
    seenAt: values("SELECT seen_at FROM devices WHERE id = ?"),
    see: rows("UPDATE devices SET seen_at = ? WHERE id = ?"),
    unseenSince: values("SELECT id FROM devices WHERE seen_at < ? LIMIT ?"),
    deleteDevice: rows("DELETE FROM devices WHERE id = ?"),

    membersOf: values("SELECT device FROM subscriptions WHERE topic = ?"),
    topicsOf: values("SELECT topic FROM subscriptions WHERE device = ?"),
    // Gives [start, …STANDING].
    standing: rows(
      `SELECT start, ${STANDING} FROM subscriptions AS s WHERE topic = ? AND device = ?`,
    ).raw(),
    // Gives [topic, …STANDING, when the device was seen] for each of its topics.
    standings: rows(
      `SELECT topic, ${STANDING}, seen_at
       FROM devices JOIN subscriptions AS s ON device = id WHERE id = ?`,
    ).raw(),
    latestStart: values("SELECT max(start) FROM subscriptions WHERE topic = ?"),
    subscribe: rows("INSERT INTO subscriptions VALUES (?, ?, ?)"),
    unsubscribe: rows(
      "DELETE FROM subscriptions WHERE topic = ? AND device = ?",
    ),

    cardsOf: rows(
      `SELECT device AS subscriptionId, ${SEALED} FROM cards WHERE topic = ?`,
    ),
    putCard: rows(
      `INSERT INTO cards VALUES (?, ?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET
         at = max(excluded.at, at + 1), nonce = excluded.nonce, cipher = excluded.cipher
       WHERE nonce <> excluded.nonce OR cipher <> excluded.cipher`,
    ),
    deleteCard: rows("DELETE FROM cards WHERE topic = ? AND device = ?"),
    digestOf: values("SELECT digest FROM digests WHERE topic = ?"),
    deleteDigest: rows("DELETE FROM digests WHERE topic = ?"),
    addDigest: rows(
      `INSERT INTO digests
       SELECT topic, digest_of(group_concat(device || at || nonce || cipher))
       FROM cards WHERE topic = ? GROUP BY topic`,
    ),

    moversOf: values(
      "SELECT device FROM handovers WHERE topic = ? ORDER BY at",
    ),
    handover: rows(
      `SELECT ${SEALED} FROM handovers WHERE topic = ? AND device = ?`,
    ),
    newestHandoverAt: values(
      "SELECT ifnull(max(at), 0) FROM handovers WHERE topic = ?",
    ),
    putHandover: rows("REPLACE INTO handovers VALUES (?, ?, ?, ?, ?)"),
    deleteHandover: rows(
      "DELETE FROM handovers WHERE topic = ? AND device = ?",
    ),

    // Gives [count, oldest time, newest time, time of the bing with this nonce].
    history: rows(
      `SELECT count(*), min(at), max(at), max(at) FILTER (WHERE nonce = ?)
       FROM bings WHERE topic = ?`,
    ).raw(),
    newestAt: values("SELECT max(at) FROM bings WHERE topic = ?"),
    addBing: rows("INSERT INTO bings VALUES (NULL, ?, ?, ?, ?, ?)"),
    bingsAfter: rows(
      `SELECT topic AS topicId, ${SEALED} FROM bings
       WHERE topic = ? AND at > ? AND sender <> ? ORDER BY at`,
    ),
    latestBings: rows("SELECT topic, sender, at FROM bings ORDER BY id DESC"),
    deleteBing: rows("DELETE FROM bings WHERE topic = ? AND at = ?"),
    deleteBings: rows("DELETE FROM bings WHERE topic = ?"),
    endOfBatch: values(
      "SELECT max(id) FROM (SELECT id FROM bings WHERE id > ? ORDER BY id LIMIT ?)",
    ),
    expireBings: rows("DELETE FROM bings WHERE id > ? AND id <= ? AND at <= ?"),
  };
}
