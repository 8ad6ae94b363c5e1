import type { Sender, ServerFrame } from '@sorrel/contracts';
import { createStore } from 'zustand/vanilla';

// Twice the interval at which a composer repeats the `typing` frame.
const TYPING_TIMEOUT_MS = 5_000;

/** Tracks who is typing. The server does not echo a `typing` frame to its sender. */
export class TypingIndicator {
  readonly store = createStore<{ typingSender: Sender | null }>(() => ({ typingSender: null }));

  private timer?: ReturnType<typeof setTimeout>;

  handleFrame({ event, data }: ServerFrame): void {
    const { typingSender } = this.store.getState();
    if (event === 'typing') {
      clearTimeout(this.timer);
      this.timer = setTimeout(() => this.clearSender(), TYPING_TIMEOUT_MS);
      this.store.setState({ typingSender: data });
    } else if (event === 'message.new' && data.senderId === typingSender?.senderId) {
      this.clearSender();
    }
  }

  clearSender(): void {
    clearTimeout(this.timer);
    this.store.setState({ typingSender: null });
  }
}
