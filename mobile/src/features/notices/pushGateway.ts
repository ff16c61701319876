import type { Notice } from '@movematch/domain';

/** What a push service has to provide. */
export interface PushGateway {
  /** This device's token, or null if it cannot receive pushes. */
  register(): Promise<string | null>;
  /** Returns a function that stops listening. */
  onReceive(cb: (notice: Notice) => void): () => void;
}

/** Needs no vendor: its token is fake, and it delivers whatever is passed to `emit`. */
export class LocalPushGateway implements PushGateway {
  readonly #listeners = new Set<(notice: Notice) => void>();

  register(): Promise<string> {
    return Promise.resolve('local-push-token');
  }

  onReceive(cb: (notice: Notice) => void): () => void {
    this.#listeners.add(cb);
    return () => void this.#listeners.delete(cb);
  }

  emit(notice: Notice): void {
    for (const listener of this.#listeners) listener(notice);
  }
}
