/**
 * notices.js
 * Writes licences.txt for a bundle: the licence of every package in it. The
 * bundle's source maps name those packages, and are then removed.
 */

import fs from "node:fs";
import { join } from "node:path";
import { ROOT } from "../../server/paths.js";
import { listFiles } from "./files.js";

const PACKAGE_FOLDER = /(?:node_modules\/(?:@[^/]+\/)?[^/]+\/)+/;
const LICENCE_FILE = /^((un)?licen[cs]e|copying|notice)/i;

const read = (...path) => fs.readFileSync(join(...path), "utf8");

const sourcesOf = (map) =>
  map.sections?.flatMap((section) => sourcesOf(section.map)) ?? map.sources;

function takePackages(mapPath) {
  const sources = sourcesOf(JSON.parse(read(mapPath)));
  fs.rmSync(mapPath);
  const bundle = mapPath.replace(/\.map$/, "");
  if (fs.existsSync(bundle)) {
    const code = read(bundle).replace(/^\/[/*]# sourceMappingURL=.*$/m, "");
    fs.writeFileSync(bundle, code);
  }
  return sources.flatMap((source) => PACKAGE_FOLDER.exec(source)?.[0] ?? []);
}

function describe(folder) {
  const { name, version, license, author, repository } = JSON.parse(
    read(folder, "package.json"),
  );
  const facts = [
    `${name} ${version}`,
    license && `Licence: ${license.type ?? license}`,
    author && `Author: ${author.name ?? author}`,
    repository && `Source: ${repository.url ?? repository}`,
  ];
  const texts = fs
    .readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENCE_FILE.test(entry.name))
    .map((entry) => read(folder, entry.name).trim());
  return [facts.filter(Boolean).join("\n"), ...texts].join("\n\n");
}

export function writeNotices(folder, otherPackages = []) {
  const bundled = listFiles(folder)
    .filter((file) => file.endsWith(".map"))
    .flatMap((file) => takePackages(join(folder, file)));
  const notices = [...new Set([...bundled, ...otherPackages])]
    .map((path) => describe(join(ROOT, path)))
    .sort();
  const introduction =
    "These files include the packages below. The site's licences/ page has\n" +
    "the libraries that some of them carry as WebAssembly, and the full text\n" +
    "of the licences that a package only names.";
  fs.writeFileSync(
    join(folder, "licences.txt"),
    `${[introduction, ...notices].join(`\n\n${"=".repeat(72)}\n\n`)}\n`,
  );
}
