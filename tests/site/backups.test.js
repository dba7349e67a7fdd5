import assert from "node:assert/strict";
import fs from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import Database from "better-sqlite3";
import { formGroup, startRelay } from "../relay/support/relays.js";
import { assertOneLine, command } from "./command.js";
import { scratchFolder } from "./scratch.js";

/** A relay with a group of two and a waiting bing, and a backup taken while it runs. */
async function backedUp(t) {
  const env = { DATA_DIR: scratchFolder() };
  const { app, url } = await startRelay(t, env);
  const [topicId, ann, bob] = await formGroup([url], 2);
  const bing = await ann.send(topicId);
  const backup = join(scratchFolder(), "backup.sqlite");
  assert.match(
    command(["backup", backup], env).stdout,
    /^Saved 2 subscriptions/,
  );
  return { env, app, topicId, bob, bing, backup };
}

test("a backup taken while the relay runs is restored, also over a damaged database", async (t) => {
  const { env, app, topicId, bob, bing, backup } = await backedUp(t);
  assertOneLine(command(["restore", backup], env), "Stop it first");
  await bob.unregister(topicId);
  await app.close();
  fs.writeFileSync(join(env.DATA_DIR, "relay.sqlite"), "damaged");

  const { status, stdout } = command(["restore", backup], env);
  assert.equal(status, 0);
  assert.equal(
    fs.readFileSync(/is now (.+)\.$/m.exec(stdout)[1], "utf8"),
    "damaged",
  );
  const stream = await bob.via((await startRelay(t, env)).url).connect();
  assert.deepEqual(
    stream.bings.map(({ nonceB64 }) => nonceB64),
    [bing.nonceB64],
  );
});

test("what is no whole backup is refused by its cause, and the database stays as it is", async (t) => {
  const { env, app, backup } = await backedUp(t);
  await app.close();
  const look = () =>
    fs
      .readdirSync(env.DATA_DIR)
      .map((name) => [name, fs.readFileSync(join(env.DATA_DIR, name))]);
  const before = look();
  const folder = scratchFolder({
    empty: "",
    text: "Just some text, and more of it.".repeat(9),
  });
  const whole = fs.readFileSync(backup);
  fs.writeFileSync(join(folder, "cut"), whole.subarray(0, whole.length / 2));
  fs.writeFileSync(join(folder, "newer"), whole);
  new Database(join(folder, "newer")).exec("PRAGMA user_version = 99").close();
  const causes = {
    mistyped: "There is no",
    empty: "not a relay's database",
    text: "not a database",
    cut: "malformed",
    newer: "newer relay",
  };
  for (const [name, cause] of Object.entries(causes)) {
    assertOneLine(command(["restore", join(folder, name)], env), name, cause);
  }
  assert.deepEqual(look(), before);
});

test("a backup overwrites nothing, and is never of a database that is not there", async (t) => {
  const { env, backup } = await backedUp(t);
  const other = `${backup}.2`;
  assertOneLine(command(["backup", backup], env), "exists already");
  assertOneLine(
    command(["backup", other], { DATA_DIR: scratchFolder() }),
    "There is no",
  );
  assertOneLine(
    command(["backup", other], { REDIS_URL: "redis://127.0.0.1" }),
    "Redis",
  );
  assertOneLine(command(["backup"], env), "backup FILE");
  assert(!fs.existsSync(other));
});
