/**
 * babelPlugin.js
 * Lets several copies of the app run in one test: each takes its timers and
 * network from the process that loaded it (appProcess.js).
 */

const { join } = require("node:path");
const { pathToFileURL } = require("node:url");

const APP = join(__dirname, "../../../src");
const PER_PROCESS = ["WebSocket", "clearTimeout", "fetch", "setTimeout"];

module.exports = ({ template, types }) => ({
  visitor: {
    Program(program, { filename }) {
      if (filename.includes("node_modules")) return;
      program.traverse({
        // Jest runs CommonJS, which has neither import() nor import.meta.
        CallExpression(path) {
          if (!path.get("callee").isImport()) return;
          const [name] = path.node.arguments;
          path.replaceWith(
            template.expression
              .ast`Promise.resolve().then(() => require(${name}))`,
          );
        },
        MetaProperty(path) {
          path.replaceWith(
            types.valueToNode({ url: pathToFileURL(filename).href }),
          );
        },
      });
      if (!filename.startsWith(APP)) return;
      program.traverse({
        ReferencedIdentifier(path) {
          const { name } = path.node;
          if (!PER_PROCESS.includes(name) || path.scope.getBinding(name))
            return;
          path.replaceWith(template.expression.ast(`ownGlobals.${name}`));
        },
      });
      program.unshiftContainer(
        "body",
        template.statement.ast(
          "const ownGlobals = globalThis.launchingProcess?.globals ?? globalThis;",
        ),
      );
    },
  },
});
