/** Hands content to the phone's other apps. Each method rejects if no app can take it. */
export interface Sharing {
  /** Opens the message composer; the user still has to send. */
  composeTextMessage(phoneNumbers: string[], body: string): Promise<void>;
  callNumber(phoneNumber: string): Promise<void>;
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  shareCsvFile(fileName: string, content: string): Promise<void>;
}
