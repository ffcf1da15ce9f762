/** Carries messages in one direction, in order. It delivers each at once unless it is paused. */
export class MessageQueue {
  private messages: string[] = [];
  private isPaused = false;

  constructor(private readonly receiveMessage: (message: string) => void) {}

  postMessage(message: string) {
    this.messages.push(message);
    if (!this.isPaused) this.deliverMessages(1);
  }

  deliverMessages(count: number) {
    for (const message of this.messages.splice(0, count)) this.receiveMessage(message);
  }

  discardMessages() {
    this.messages = [];
  }

  pauseDelivery() {
    this.isPaused = true;
  }

  resumeDelivery() {
    while (this.messages.length > 0) this.deliverMessages(1);
    this.isPaused = false;
  }
}
