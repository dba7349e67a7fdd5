/**
 * cache.js
 * Remembers rendered channels by a description of how they were made, and
 * forgets the least recently used past a size. Nobody may change what it holds.
 */

export function createCache(maxBytes) {
  const entries = new Map();
  let bytes = 0;

  function forget(key) {
    bytes -= entries.get(key).bytes;
    entries.delete(key);
  }

  async function fill(key, entry, make) {
    try {
      const channels = await make();
      entry.bytes = channels.length * channels[0].byteLength;
      bytes += entry.bytes;
      for (const [oldest, { bytes: size }] of entries) {
        if (bytes <= maxBytes) break;
        if (size > 0) forget(oldest);
      }
      return channels;
    } catch (error) {
      forget(key);
      throw error;
    }
  }

  return function remember(description, make) {
    const key = JSON.stringify(description);
    const entry = entries.get(key) ?? { bytes: 0 };
    entries.delete(key);
    entries.set(key, entry);
    entry.promise ??= fill(key, entry, make);
    return entry.promise;
  };
}
