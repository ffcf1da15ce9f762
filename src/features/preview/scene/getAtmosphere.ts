import type { Weather } from '../../../core/simulator';

/** Multipliers for red, green and blue. */
type Tint = readonly [number, number, number];

export interface Atmosphere {
  readonly skyTint: Tint;
  /** Milder than `skyTint`, so that a build stays readable at night. */
  readonly blockTint: Tint;
  /** In [0, 1]. */
  readonly rainIntensity: number;
}

const DAY = { skyTint: [1, 1, 1], blockTint: [1, 1, 1] } as const;
const TWILIGHT = { skyTint: [1.25, 0.72, 0.62], blockTint: [1, 0.88, 0.78] } as const;
const NIGHT = { skyTint: [0.16, 0.18, 0.36], blockTint: [0.62, 0.68, 0.88] } as const;

const SUNSET_TICK = 12_000;
const NIGHT_TICK = 13_000;
const SUNRISE_TICK = 23_000;

const RAIN_INTENSITIES: Record<Weather, number> = { clear: 0, rain: 0.7, thunder: 1 };

/** Returns the lighting that shows the effect of `time` and `weather`. */
export function getAtmosphere(timeOfDay: number, weather: Weather): Atmosphere {
  const rainIntensity = RAIN_INTENSITIES[weather];
  if (timeOfDay < SUNSET_TICK) return { ...DAY, rainIntensity };
  if (timeOfDay >= NIGHT_TICK && timeOfDay < SUNRISE_TICK) return { ...NIGHT, rainIntensity };
  return { ...TWILIGHT, rainIntensity };
}
