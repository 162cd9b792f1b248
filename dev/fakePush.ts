export interface PushSender {
  /** Rejects when the message was not delivered. */
  send(notifyToken: string, title: string, body: string): Promise<void>;
}

/** The in-memory server's sender. It records each message, and can be set to fail or be slow. */
export class FakePushSender implements PushSender {
  readonly messages: { notifyToken: string; title: string; body: string }[] = [];
  isFailing = false;
  delayMs = 0;

  async send(notifyToken: string, title: string, body: string): Promise<void> {
    if (this.delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    }
    if (this.isFailing) {
      throw new Error('FakePushSender.isFailing is set.');
    }
    this.messages.push({ notifyToken, title, body });
  }
}
