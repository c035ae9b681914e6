/** The system's connectivity flag. It prompts a retry and never forbids a request. */
export interface NetworkMonitor {
  /** Returns the function that stops listening. */
  onReconnect(listener: () => void): () => void;
  /** Whether the system knows that it has no connection. Never rejects. */
  isOffline(): Promise<boolean>;
}
