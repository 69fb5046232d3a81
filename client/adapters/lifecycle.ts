export type Unsubscribe = () => void;

export interface Lifecycle {
  isForeground(): boolean;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Reports a change of link state. It is a reason to retry, never proof of a connection. */
  subscribeToNetworkChange(listener: () => void): Unsubscribe;
}
