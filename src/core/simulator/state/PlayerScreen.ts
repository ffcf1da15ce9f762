import type { SimulationResult, TitleLocation } from '../SimulationResult';

/** The game's defaults: 10 ticks to fade in, 70 to stay and 20 to fade out. */
export const DEFAULT_TITLE_DURATION_TICKS = 100;

const ACTION_BAR_DURATION_TICKS = 60;

/** The title, subtitle and action bar of one player. */
export class PlayerScreen {
  titleDurationTicks = DEFAULT_TITLE_DURATION_TICKS;
  private readonly entryByLocation = new Map<TitleLocation, { text: string; endTick: number }>();

  showText(location: TitleLocation, text: string, tick: number): void {
    const endTick = this.getEndTick(location, tick);
    this.entryByLocation.set(location, { text, endTick });
    const subtitle = this.findActiveEntry('subtitle', tick);
    if (location === 'title' && subtitle !== undefined) subtitle.endTick = endTick;
  }

  clearTitle(): void {
    this.entryByLocation.delete('title');
    this.entryByLocation.delete('subtitle');
  }

  getVisibleText(tick: number): SimulationResult['screenText'] {
    const title = this.findActiveEntry('title', tick)?.text;
    const subtitle = title === undefined ? undefined : this.findActiveEntry('subtitle', tick)?.text;
    return { title, subtitle, actionbar: this.findActiveEntry('actionbar', tick)?.text };
  }

  private getEndTick(location: TitleLocation, tick: number): number {
    if (location === 'title') return tick + this.titleDurationTicks;
    if (location === 'actionbar') return tick + ACTION_BAR_DURATION_TICKS;
    // A subtitle waits for a title and disappears with it.
    return this.findActiveEntry('title', tick)?.endTick ?? Infinity;
  }

  private findActiveEntry(
    location: TitleLocation,
    tick: number,
  ): { text: string; endTick: number } | undefined {
    const entry = this.entryByLocation.get(location);
    return entry !== undefined && tick < entry.endTick ? entry : undefined;
  }
}
