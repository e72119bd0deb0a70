export type WebAuthnJson = Record<string, unknown>;

/** Each ceremony throws when the buyer cancels it. */
export interface Passkeys {
  areAvailable(domain: string): Promise<boolean>;
  /** Signs with a passkey that is on this device; null when it has none. */
  getLocal(options: WebAuthnJson): Promise<WebAuthnJson | null>;
  /** Shows the system's whole chooser, which also reaches a passkey on another device. */
  choose(options: WebAuthnJson): Promise<WebAuthnJson>;
  /** Null when the device turns out to be unable to keep one. */
  create(options: WebAuthnJson): Promise<WebAuthnJson | null>;
  /** Asks the password manager to stop offering a passkey whose account is gone. */
  hide(domain: string, credentialId: string): Promise<void>;
}
