/** The pacemaker's token index. It is outside React state, so a tick re-renders only the two tokens that change. */
export class TokenCursor {
  private index: number | null = null;
  private readonly listeners = new Set<() => void>();

  getIndex(): number | null {
    return this.index;
  }

  /** The index within the `tokenCount` tokens from `firstTokenIndex`, or null when the cursor is outside them. */
  getRelativeIndex(firstTokenIndex: number, tokenCount: number): number | null {
    const relativeIndex = (this.index ?? -1) - firstTokenIndex;
    return relativeIndex >= 0 && relativeIndex < tokenCount ? relativeIndex : null;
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
