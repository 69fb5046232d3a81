// A zone far from UTC and from every test lease exposes accidental use of local time.
process.env.TZ = "Pacific/Auckland";

const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/client/$1",
  "^@server/(.*)$": "<rootDir>/server/$1",
  "^@shared/(.*)$": "<rootDir>/shared/$1",
  // The phone presets otherwise resolve a build of axios that has no HTTP adapter.
  "^axios$": require.resolve("axios"),
};

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.tsx"],
    setupFilesAfterEnv: ["<rootDir>/test/fixtures/phone-setup.ts"],
    moduleNameMapper,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/**/*.test.ts"],
      // The Intl polyfills ship only as ES modules.
      transformIgnorePatterns: ["/node_modules/(?!@formatjs/)"],
      moduleNameMapper,
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
