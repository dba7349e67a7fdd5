/**
 * settings.js
 * Reads the relay's environment variables, and refuses values it cannot use.
 */

import { isIP } from "node:net";
import { homedir } from "node:os";
import { join, resolve } from "node:path";
import ipaddr from "ipaddr.js";
import { MEGABYTE } from "../core/limits.js";

const ON = /^(on|true|yes)$/i;
const OFF = /^(off|false|no|0)$/i;
const DIGITS = /^\d{1,9}$/;
const HOST_AND_PORT = /^([\w.-]+|\[[\da-f:]+\])?(?::(\d+))?$/i;
const LOOPBACK = ["127.0.0.0/8", "::1/128"];

function wholeNumber(text, least, most = Infinity) {
  const value = Number(text);
  if (DIGITS.test(text) && value >= least && value <= most) return value;
}

function redisUrl(text) {
  const url = URL.canParse(text) && new URL(text);
  const valid =
    url &&
    /^rediss?:$/.test(url.protocol) &&
    url.hostname &&
    /^(\/\d*)?$/.test(url.pathname);
  if (valid) return text;
}

function trustedProxies(text) {
  if (OFF.test(text)) return null;
  // Trusting every hop would let a client write its own address, so "on" is one.
  const hops = ON.test(text) ? 1 : wholeNumber(text, 1, 10);
  if (hops) return { hops };
  const ranges = text
    .split(/\s*,\s*/)
    .flatMap((entry) => (entry === "loopback" ? LOOPBACK : entry))
    .map((entry) =>
      entry.includes("/")
        ? entry
        : `${entry}/${entry.includes(":") ? 128 : 32}`,
    );
  const valid = (range) => /[.:]/.test(range) && ipaddr.isValidCIDR(range);
  if (ranges.every(valid)) return { ranges: ranges.map(ipaddr.parseCIDR) };
}

function limitFactor(text) {
  if (OFF.test(text)) return Infinity;
  return ON.test(text) ? 1 : wholeNumber(text, 1);
}

function hostAndPort(text) {
  const [matched, host, digits] = HOST_AND_PORT.exec(text) ?? [];
  const port = digits && wholeNumber(digits, 1, 65535);
  if (!matched || (digits && !port)) return;
  return { ...(host && { host }), ...(port && { port }) };
}

/** The user's own data folder, which outlives an upgrade of the package. */
function defaultDataDir(env) {
  const base =
    {
      darwin: join(homedir(), "Library", "Application Support"),
      win32: env.LOCALAPPDATA,
    }[process.platform] ?? env.XDG_DATA_HOME;
  return join(base || join(homedir(), ".local", "share"), "group-soundboard");
}

/** Gives the settings in `env`, or throws an error that names the bad one. */
export function readSettings(env) {
  function read(name, fallback, parse = String, expected) {
    const text = String(env[name] ?? "").trim();
    if (text === "") return fallback;
    const value = parse(text);
    if (value !== undefined) return value;
    // A URL may hold a password.
    const given = name.endsWith("_URL") ? "" : `, not ${JSON.stringify(text)}`;
    throw new Error(`${name} must be ${expected}${given}.`);
  }
  const readPort = (name, fallback) =>
    read(
      name,
      fallback,
      (text) => wholeNumber(text, 0, 65535),
      "a port number from 0 to 65535",
    );
  const readCount = (name, fallback) =>
    read(name, fallback, (text) => wholeNumber(text, 1), "a number from 1 up");

  const metricsPort = readPort("METRICS_PORT", null);
  const stunPort = read(
    "STUN_PORT",
    null,
    (text) =>
      wholeNumber(text, 0, 65535) ?? (OFF.test(text) ? "off" : undefined),
    "off or a port number from 0 to 65535",
  );
  const stun = {
    port: stunPort,
    host: read(
      "STUN_HOST",
      null,
      (text) => (isIP(text) ? text : undefined),
      "an IP address of this machine, such as 0.0.0.0 or ::",
    ),
    announced: read(
      "STUN_PUBLIC",
      null,
      hostAndPort,
      "a host, host:port or :port, with an IPv6 address in brackets",
    ),
  };
  return {
    port: readPort("PORT", 8080),
    host: read("HOST", "127.0.0.1"),
    dataDir: resolve(read("DATA_DIR", null) ?? defaultDataDir(env)),
    maxDataBytes: readCount("MAX_DATA_MB", 8192) * MEGABYTE,
    maxSockets: readCount("MAX_SOCKETS", 100_000),
    redisUrl: read(
      "REDIS_URL",
      null,
      redisUrl,
      "an address like redis://host:6379 or rediss://user:password@host:6379",
    ),
    trustProxy: read(
      "TRUST_PROXY",
      null,
      trustedProxies,
      "the number of proxies in front (1 to 10) or a list of their addresses",
    ),
    ipLimitFactor: read(
      "IP_LIMITS",
      1,
      limitFactor,
      "on, off or a whole number to multiply the limits by",
    ),
    stun: stunPort === "off" ? null : stun,
    metrics:
      metricsPort === null
        ? null
        : { port: metricsPort, host: read("METRICS_HOST", "127.0.0.1") },
  };
}
