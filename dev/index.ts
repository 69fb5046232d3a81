import "@/polyfills";

// `require` keeps each platform from loading the other's adapters, which fail on import.
if (process.env.EXPO_OS === "web") require("./preview/entry");
else require("./phone-entry");
