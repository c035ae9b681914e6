export interface Dialer {
  /** Rejects if no dialer opens. Resolving does not mean that a call was made. */
  dial(phone: string): Promise<void>;
}
