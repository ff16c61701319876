type Listener = (payload?: unknown) => void;

/** An event from the server, or `connect` or `disconnect`. */
export type ScriptedEvent = [event: string, payload?: unknown];

/** Replays scripted events to whoever listens, and records what is sent. */
export class FakeSocket {
  connected = false;
  readonly #sent: ScriptedEvent[] = [];
  #listeners: [string, Listener][] = [];

  on(event: string, listener: Listener) {
    this.#listeners.push([event, listener]);
  }

  off(event: string, listener: Listener) {
    this.#listeners = this.#listeners.filter(([name, other]) => name !== event || other !== listener);
  }

  emit(event: string, frame: unknown) {
    if (!this.connected) throw new Error(`${event} was sent on a closed socket`);
    this.#sent.push([event, frame]);
  }

  sent(event: string) {
    return this.#sent.filter(([name]) => name === event).map(([, frame]) => frame);
  }

  replay(...script: ScriptedEvent[]) {
    for (const [event, payload] of script) {
      if (event === 'connect' || event === 'disconnect') this.connected = event === 'connect';
      for (const [name, listener] of this.#listeners) if (name === event) listener(payload);
    }
  }
}
