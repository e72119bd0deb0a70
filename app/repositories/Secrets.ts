export type SecretName = 'token' | 'deviceKey' | 'passkeyUsed' | 'deletionAsked';

export interface Secrets {
  get(name: SecretName): Promise<string | null>;
  set(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}
