/** One secret text. A read may throw while the phone is locked; that never means signed out. */
export interface TokenStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
}
