import type { PackSource } from '../../pack/packSource';
import { createSeededRandom, type RandomGenerator } from '../../random/seededRandom';
import { EntityRegistry } from '../entities/EntityRegistry';
import { BlockResolver } from '../execution/BlockResolver';
import { FunctionLoader } from '../execution/FunctionLoader';
import { InstructionCache } from '../execution/InstructionCache';
import { MAX_STEP_COUNT, MAX_WORK_UNITS } from '../previewLimits';
import type { SimulationOptions } from '../SimulationOptions';
import type { TickingArea } from '../SimulationResult';
import { Containers } from '../world/Containers';
import { World } from '../world/World';
import { Environment } from './Environment';
import { Messages } from './Messages';
import { Schedule } from './Schedule';
import { Scoreboard } from './Scoreboard';
import { Trace } from './Trace';

/** A few milliseconds without a JIT. */
const WORK_UNITS_PER_SLICE = 5_000;

/** The mutable state of one run. */
export class Simulation {
  readonly world = new World();
  readonly blockResolver = new BlockResolver(this.world);
  readonly containers = new Containers(this.world);
  readonly entities = new EntityRegistry();
  readonly scoreboard = new Scoreboard();
  readonly messages = new Messages();
  readonly environment = new Environment();
  /** Keyed by lower-case name. */
  readonly tickingAreas = new Map<string, TickingArea>();
  readonly schedule = new Schedule(this.tickingAreas);
  readonly trace = new Trace();
  readonly functions: FunctionLoader;
  readonly instructions: InstructionCache;
  readonly getRandom: RandomGenerator;

  tick = 0;
  /** Set when the run reached a limit. Nothing runs afterwards. */
  isHalted = false;
  /** Set when the world first refuses a block. The run continues. */
  isCapped = false;

  private spentWorkUnits = 0;
  private workUnitsAtLastYield = 0;

  constructor(
    readonly source: PackSource,
    readonly options: SimulationOptions,
  ) {
    this.functions = new FunctionLoader(source);
    this.instructions = options.cache ?? new InstructionCache();
    this.instructions.prepareForSource(source);
    this.getRandom = createSeededRandom(options.seed ?? 0);
  }

  advanceTick(): void {
    this.tick++;
    this.environment.advanceTime();
    this.entities.removeExpiredEffects(this.tick);
  }

  /** Halts the run when it has used up its steps. */
  canRunStep(): boolean {
    const stepCount = this.trace.steps.length;
    if (stepCount >= (this.options.stepLimit ?? Infinity)) this.isHalted = true;
    else if (stepCount >= MAX_STEP_COUNT) this.haltAtWorkLimit();
    return !this.isHalted;
  }

  spendWork(workUnits: number): void {
    this.spentWorkUnits += workUnits;
    if (this.spentWorkUnits > MAX_WORK_UNITS) this.haltAtWorkLimit();
  }

  haltAtWorkLimit(): void {
    if (!this.isHalted) this.trace.addWarning({ code: 'workLimit' });
    this.isHalted = true;
  }

  /** Returns true once per slice of work. The caller must then yield. */
  shouldYield(): boolean {
    if (this.spentWorkUnits - this.workUnitsAtLastYield < WORK_UNITS_PER_SLICE) return false;
    this.workUnitsAtLastYield = this.spentWorkUnits;
    return true;
  }
}
