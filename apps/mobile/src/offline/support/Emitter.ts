export class Emitter<Detail = void> {
  private readonly listeners = new Set<(detail: Detail) => void>();

  /** Returns an unsubscribe function. */
  readonly subscribe = (listener: (detail: Detail) => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(detail: Detail): void {
    for (const listener of this.listeners) listener(detail);
  }
}
