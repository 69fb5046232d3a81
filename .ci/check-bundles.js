// Usage: node .ci/check-bundles.js <source map>...
// Fails if a production bundle contains a file from dev/ or test/.
const { readFileSync } = require("node:fs");

const ENTRY_POINT_PATTERN = /^(client|server)\/index\.ts$/;
const FORBIDDEN_PATTERN = /^(dev|test)\//;

function findProblems(sourceMapPath) {
  // Metro writes "/client/index.ts" and esbuild "../server/index.ts".
  const sources = JSON.parse(readFileSync(sourceMapPath, "utf8")).sources.map(
    (source) => source.replace(/^(\.\.)?\//, ""),
  );
  // Guards against a change of path format that would make the check pass for any bundle.
  if (!sources.some((source) => ENTRY_POINT_PATTERN.test(source)))
    return ["contains no production entry point"];
  return sources
    .filter((source) => FORBIDDEN_PATTERN.test(source))
    .map((source) => `contains ${source}`);
}

for (const sourceMapPath of process.argv.slice(2)) {
  const problems = findProblems(sourceMapPath);
  console.log(`${sourceMapPath}: ${problems.join(", ") || "ok"}`);
  if (problems.length > 0) process.exitCode = 1;
}
