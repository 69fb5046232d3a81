import { listPhoneEntries } from "@/lib/phone-entries";

// Parentheses belong to an address only in pairs.
const WEB_ADDRESS_PATTERN =
  /\b(?:https?:\/\/|www\.)\w(?:[^\s()<>"“”]|\([^\s()]*\))*/gi;
const TRAILING_PUNCTUATION_PATTERN = /[.,:;!?'’…]+$/;
const MAX_LINK_COUNT_PER_KIND = 20;

interface WebLink {
  url: string;
  host: string;
}

interface MessageLinks {
  webLinks: WebLink[];
  phoneNumbers: string[];
}

/** Keyboards capitalize a message's first letter, and Android matches a scheme only in lower case. */
function buildWebLink(address: string): WebLink {
  const scheme = /^http:/i.test(address) ? "http" : "https";
  const location = address.replace(/^https?:\/\//i, "");
  return {
    url: `${scheme}://${location}`,
    host: location.replace(/[/?#].*/, ""),
  };
}

export function findMessageLinks(text: string): MessageLinks {
  const webLinks = (text.match(WEB_ADDRESS_PATTERN) ?? [])
    .map((address) =>
      buildWebLink(address.replace(TRAILING_PUNCTUATION_PATTERN, "")),
    )
    .filter(
      ({ url }, index, links) =>
        links.findIndex((link) => link.url === url) === index,
    );
  const phoneNumbers = listPhoneEntries(
    text.replace(WEB_ADDRESS_PATTERN, ""),
  ).map(({ phoneNumber }) => phoneNumber);
  return {
    webLinks: webLinks.slice(0, MAX_LINK_COUNT_PER_KIND),
    phoneNumbers: phoneNumbers.slice(0, MAX_LINK_COUNT_PER_KIND),
  };
}
