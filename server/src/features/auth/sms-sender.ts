export interface SmsSender {
  /** `to` is in E.164. Resolves once the provider has accepted the text, and rejects if it has not. */
  send(message: { to: string; text: string }): Promise<void>;
}
