import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";

import { contrast } from "../../core/board/colours.js";
import { ROOT } from "../../server/paths.js";
import { themes } from "../../src/constants/colors.js";

const ROLES = Object.keys(themes.light);
const PLAIN_TEXT = ["text", "secondary", "muted", "accent", "dangerText"];

const TEXT_ON = {
  background: PLAIN_TEXT,
  surface: PLAIN_TEXT,
  header: ["onHeader", "onHeaderMuted"],
  headerTop: ["onHeader"],
  headerBottom: ["onHeader", "onHeaderMuted"],
  accent: ["onAccent"],
  accentStrong: ["onAccent"],
  accentTint: ["accent", "accentStrong", "secondary"],
  danger: ["onDanger"],
  dangerStrong: ["onDanger", "onToast"],
  dangerTint: ["dangerText", "secondary"],
  warningTint: ["warningText", "secondary"],
  toast: ["onToast", "onToastMuted"],
};

for (const [scheme, colors] of Object.entries(themes)) {
  test(`text keeps a contrast of 4.5 in the ${scheme} theme`, () => {
    assert.deepEqual(Object.keys(colors), ROLES);
    for (const [ground, inks] of Object.entries(TEXT_ON)) {
      for (const ink of inks) {
        const ratio = contrast(colors[ink], colors[ground]);
        assert(ratio >= 4.5, `${ink} on ${ground} has ${ratio}`);
      }
    }
  });
}

const sources = ["src", "website"]
  .flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true }).map((file) =>
      join(folder, file),
    ),
  )
  .filter((file) => /\.(jsx?|css|html)$/.test(file))
  .concat("App.js", "app.config.js")
  .map((file) => ({ file, text: readFileSync(join(ROOT, file), "utf8") }));

const camel = (name) => name.replace(/-(.)/g, (_, next) => next.toUpperCase());

// A wrong name raises no error anywhere: the colour is just missing.
test("every colour that is asked for is a role of the table", () => {
  const asking =
    /(?:var\(--color-|\{\{color:|[cC]olors(?:\(\))?\.(?!js\b)|<(?:AppText|IconButton)\b[^>]*?\btone=")([\w-]+)/g;
  const asked = sources.flatMap(({ file, text }) =>
    [...text.matchAll(asking)].map(([, name]) => ({ file, role: camel(name) })),
  );
  assert(asked.length > 200);
  assert.deepEqual(
    asked.filter(({ role }) => !ROLES.includes(role)),
    [],
  );
});

test("only the table spells out a colour", () => {
  const spelling = sources.filter(({ text }) =>
    /#[0-9a-f]{6}\b|rgba?\(|(color|background): "?(white|black)\b/i.test(text),
  );
  assert.deepEqual(
    spelling.map(({ file }) => file),
    [join("src", "constants", "colors.js")],
  );
});
