export interface Hold {
  /** Seconds. */
  wait?: number;
  /** Ends the wait early, as when the client hangs up. */
  signal?: AbortSignal;
}

/** Holds requests until there is something for them. `T` tells them what changed. */
export class WaitingRoom<T> {
  private readonly waiting = new Map<() => void, (change: T) => boolean>();
  private closed = false;

  get size(): number {
    return this.waiting.size;
  }

  /** Resolves on a wanted change, on a release or when the wait is over. */
  hold(wants: (change: T) => boolean, { wait = 0, signal }: Hold): Promise<void> {
    if (wait <= 0 || this.closed || signal?.aborted) return Promise.resolve();
    return new Promise((resolve) => {
      const leave = () => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', leave);
        this.waiting.delete(leave);
        resolve();
      };
      const timer = setTimeout(leave, wait * 1000);
      signal?.addEventListener('abort', leave);
      this.waiting.set(leave, wants);
    });
  }

  announce(change: T): void {
    for (const [leave, wants] of this.waiting) if (wants(change)) leave();
  }

  releaseAll(): void {
    for (const leave of this.waiting.keys()) leave();
  }

  close(): void {
    this.closed = true;
    this.releaseAll();
  }
}
