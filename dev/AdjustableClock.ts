import type { Clock } from '@genba/mobile/services/clock';

/** Runs `offsetMs` ahead of `baseClock`. */
export class AdjustableClock implements Clock {
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly baseClock: Clock,
    public offsetMs = 0,
  ) {}

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
    this.listeners.forEach((listener) => listener());
  }

  getTime(): number {
    return this.baseClock.getTime() + this.offsetMs;
  }

  getMonotonicTime(): number {
    return this.baseClock.getMonotonicTime() + this.offsetMs;
  }

  getUtcOffsetMinutes(): number {
    return this.baseClock.getUtcOffsetMinutes();
  }

  getTimeZone(): string {
    return this.baseClock.getTimeZone();
  }

  subscribe(listener: () => void): () => void {
    const unsubscribeFromBase = this.baseClock.subscribe(listener);
    this.listeners.add(listener);
    return () => {
      unsubscribeFromBase();
      this.listeners.delete(listener);
    };
  }
}
