import type { CommandSpec, Overload, Parameter } from '../catalog';
import type { Argument, ValueParameter } from './syntaxTree';

/** Something that may stand at the end of a text. `from` is the start of the partly typed token. */
export type Expectation = Readonly<
  { from: number } & (
    | { kind: 'command' }
    /** A command's argument, a filter's value, or an objective in `scores`. `axisIndex` is set in a position. */
    | { kind: 'value'; parameter: ValueParameter; axisIndex?: number }
    /** The keys that a selector, `hasitem` or `haspermission` still accepts. */
    | { kind: 'filterKey'; parameters: readonly ValueParameter[] }
    | { kind: 'stateName'; blockName: string; usedNames: readonly string[] }
    | { kind: 'stateValue'; blockName: string; stateName: string }
    /** Unfinished JSON. `from` is its opening brace. */
    | { kind: 'json'; parameter: ValueParameter }
  )
>;

/** A command parameter whose argument is at the end of a text. */
export interface ActiveParameter {
  readonly spec: CommandSpec;
  readonly parameter: Parameter;
  /** The overloads that have `parameter` at the index `previousArguments.length`. */
  readonly overloads: readonly Overload[];
  readonly previousArguments: readonly Argument[];
}
