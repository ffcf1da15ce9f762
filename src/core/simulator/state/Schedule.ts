import type { SourceLocation, TickingArea } from '../SimulationResult';

/** A call that the game starts by itself. `location` is the line that asked for it. */
export interface TopLevelCall {
  readonly functionName: string;
  readonly location: SourceLocation;
}

export interface ScheduledCall extends TopLevelCall {
  readonly trigger: string;
  readonly dueTick: number;
  /** In lower case. The call waits until a ticking area of this name exists. */
  readonly areaName: string | undefined;
}

export class Schedule {
  calls: ScheduledCall[] = [];

  constructor(private readonly tickingAreas: ReadonlyMap<string, TickingArea>) {}

  /** Removes and returns the calls that `isMatch` accepts. */
  removeCalls(isMatch: (call: ScheduledCall) => boolean): ScheduledCall[] {
    const removedCalls = this.calls.filter(isMatch);
    this.calls = this.calls.filter((call) => !isMatch(call));
    return removedCalls;
  }

  takeDueCalls(tick: number): ScheduledCall[] {
    return this.removeCalls((call) => call.dueTick <= tick && this.isAreaLoaded(call));
  }

  hasPendingCalls(): boolean {
    return this.calls.some((call) => this.isAreaLoaded(call));
  }

  private isAreaLoaded({ areaName }: ScheduledCall): boolean {
    return areaName === undefined || this.tickingAreas.has(areaName);
  }
}
