import type { LegalUrls } from "@/adapters/adapters";

/** A release takes these from TERMS_URL and PRIVACY_URL. */
export const DEV_LEGAL_URLS: LegalUrls = {
  terms: "https://example.com/terms",
  privacy: "https://example.com/privacy",
};
