import type { Sharing } from "@/adapters/sharing";

export const previewSharing: Sharing = {
  async composeTextMessage(phoneNumbers, body) {
    window.alert(
      `A phone opens its message composer.\n\nTo: ${phoneNumbers.join(", ")}\n${body}`,
    );
  },
  async callNumber(phoneNumber) {
    window.alert(`A phone calls ${phoneNumber}.`);
  },
  copyText: (text) => navigator.clipboard.writeText(text),
  async shareText(text) {
    window.alert(`A phone opens its share sheet.\n\n${text}`);
  },
  async shareCsvFile(fileName, content) {
    const link = document.createElement("a");
    link.href = `data:text/csv;charset=utf-8,${encodeURIComponent(content)}`;
    link.download = fileName;
    link.click();
  },
};
