const { availableParallelism } = require("node:os");

// A zone far from UTC and from every test lease exposes accidental use of local time.
process.env.TZ = "Pacific/Auckland";

const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/client/$1",
  "^@server/(.*)$": "<rootDir>/server/$1",
  "^@shared/(.*)$": "<rootDir>/shared/$1",
  // The phone presets otherwise resolve browser builds of these, which do not run on Node.
  "^axios$": require.resolve("axios"),
  "^uuid$": require.resolve("uuid"),
  "^ws$": require.resolve("ws"),
};

// Reading a global is slow in Jest's sandbox, and React and Drizzle read these in their inner loops.
const sandboxInjectedGlobals = [
  "Array",
  "Error",
  "Math",
  "Object",
  "Reflect",
  "String",
];

function createPhoneProject(platform) {
  // The preset's caller plus the React Compiler, so that tests run the code that phones run.
  const caller = {
    name: "metro",
    bundler: "jest",
    platform,
    supportsReactCompiler: true,
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.tsx"],
    transform: { "\\.[jt]sx?$": ["babel-jest", { caller }] },
    setupFilesAfterEnv: ["<rootDir>/test/fixtures/phone-setup.ts"],
    moduleNameMapper,
    sandboxInjectedGlobals,
  };
}

module.exports = {
  // The heaviest test files open about 25 of PostgreSQL's default 100 connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  // A worker's heap grows with each file. Freeing a larger one outlasts Jest's 500 ms exit timeout.
  workerIdleMemoryLimit: "600MB",
  testTimeout: 60_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/**/*.test.ts"],
      // The Intl polyfills ship only as ES modules.
      transformIgnorePatterns: ["/node_modules/(?!@formatjs/)"],
      moduleNameMapper,
      sandboxInjectedGlobals,
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
