import type { Lifecycle } from "@/adapters/lifecycle";

export const previewLifecycle: Lifecycle = {
  isForeground: () => !document.hidden,
  subscribeToForeground(listener) {
    const handleChange = (): void => listener(!document.hidden);
    document.addEventListener("visibilitychange", handleChange);
    return () => document.removeEventListener("visibilitychange", handleChange);
  },
  subscribeToNetworkChange(listener) {
    window.addEventListener("online", listener);
    window.addEventListener("offline", listener);
    return () => {
      window.removeEventListener("online", listener);
      window.removeEventListener("offline", listener);
    };
  },
};
