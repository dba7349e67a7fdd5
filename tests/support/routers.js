/**
 * routers.js
 * A small internet of network namespaces: a server, and homes behind routers.
 * Nothing in it has a way to this machine's own networks.
 */

import { execFileSync, spawnSync } from "node:child_process";
import { chmodSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { tempFolder } from "../relay/support/processes.js";
import { findChromium, launchBrowser } from "./browser.js";

// A range that is set aside for tests of networks (RFC 2544).
const OUTSIDE = "198.18.0";
export const SERVER = `${OUTSIDE}.1`;

const ip = (command) => execFileSync("ip", command.split(" "));

export const needsNamespaces = {
  skip:
    spawnSync("unshare", [
      "--net",
      "--mount",
      "sh",
      "-c",
      "ip link && nft list ruleset",
    ]).status !== 0 && "This user cannot make network namespaces.",
};

/** It lets out what is sent, and lets in only the answers. */
const routerRules = (strict) => `
  table ip router {
    chain out { type nat hook postrouting priority 100; oifname wan masquerade ${strict ? "fully-random" : ""}; }
    chain in { type filter hook input priority 0; iifname wan drop; }
    chain through { type filter hook forward priority 0; iifname wan ct state new drop; }
  }`;

export function createInternet(t) {
  const spaces = [];
  t.after(() => spaces.forEach((name) => ip(`netns delete ${name}`)));
  const under = (name) => ["ip", "netns", "exec", name];
  const runIn = (name, command, input) =>
    execFileSync("ip", [...under(name).slice(1), ...command], { input });

  function addSpace() {
    const name = `soundboard-${process.pid}-${spaces.length}`;
    ip(`netns add ${name}`);
    spaces.push(name);
    ip(`-n ${name} link set lo up`);
    return name;
  }

  function raise(space, link, address) {
    ip(`-n ${space} address add ${address}/24 dev ${link}`);
    ip(`-n ${space} link set ${link} up`);
  }

  const internet = addSpace();
  ip(`-n ${internet} link add hub type bridge`);
  raise(internet, "hub", SERVER);

  return {
    /** The command to run the server with. */
    under: under(internet),

    /** A browser as people have it, in a new home. A `strict` router changes every port. */
    browserAtHome({ strict = false } = {}) {
      const [router, home] = [addSpace(), addSpace()];
      const number = spaces.length;
      ip(
        `-n ${router} link add wan type veth peer name to${number} netns ${internet}`,
      );
      ip(`-n ${internet} link set to${number} master hub up`);
      raise(router, "wan", `${OUTSIDE}.${number}`);
      ip(`-n ${router} link add lan type veth peer name wifi netns ${home}`);
      raise(router, "lan", `198.19.${number}.1`);
      raise(home, "wifi", `198.19.${number}.2`);
      ip(`-n ${home} route add default via 198.19.${number}.1`);
      runIn(router, ["sh", "-c", "echo 1 > /proc/sys/net/ipv4/ip_forward"]);
      runIn(router, ["nft", "-f", "-"], routerRules(strict));

      const executablePath = join(tempFolder(), "chromium");
      const script = `#!/bin/sh\nexec ${under(home).join(" ")} "$CHROMIUM" "$@"\n`;
      writeFileSync(executablePath, script);
      chmodSync(executablePath, 0o755);
      return launchBrowser(["--webrtc-ip-handling-policy=default"], {
        executablePath,
        env: { ...process.env, CHROMIUM: findChromium() },
      });
    },
  };
}
