/** The pacemaker's token index. It is outside React state, so a tick re-renders only the two tokens that change. */
export class TokenCursor {
  private index: number | null = null;
  private readonly listeners = new Set<() => void>();

  getIndex(): number | null {
    return this.index;
  }

  setIndex(index: number | null): void {
    if (index === this.index) return;
    this.index = index;
    this.listeners.forEach((listener) => listener());
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };
}
