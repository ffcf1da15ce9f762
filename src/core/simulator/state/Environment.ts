import type { Difficulty, GameRuleValue, Weather } from '../SimulationResult';

export const TICKS_PER_DAY = 24_000;

export const DAYLIGHT_CYCLE_RULE = 'dodaylightcycle';

export class Environment {
  timeOfDay = 0;
  weather: Weather = 'clear';
  difficulty: Difficulty = 'normal';
  readonly gameRules = new Map<string, GameRuleValue>();

  /** Wraps `ticks` into one day. */
  setTime(ticks: number): void {
    this.timeOfDay = ((ticks % TICKS_PER_DAY) + TICKS_PER_DAY) % TICKS_PER_DAY;
  }

  advanceTime(): void {
    if (this.gameRules.get(DAYLIGHT_CYCLE_RULE) !== false) this.setTime(this.timeOfDay + 1);
  }
}
