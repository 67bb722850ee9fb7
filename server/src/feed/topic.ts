export type Unsubscribe = () => void;

/** Calls its subscribers in order. One that throws keeps nothing from the others. */
export class Topic<T> {
  private readonly subscribers = new Set<(message: T) => void>();

  constructor(private readonly onError: (error: unknown) => void) {}

  subscribe(subscriber: (message: T) => void): Unsubscribe {
    this.subscribers.add(subscriber);
    return () => this.subscribers.delete(subscriber);
  }

  publish(message: T): void {
    for (const subscriber of this.subscribers) {
      try {
        subscriber(message);
      } catch (error) {
        this.onError(error);
      }
    }
  }
}
