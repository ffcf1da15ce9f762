import type { Vector3 } from '../geometry/box';
import type { Axis } from '../geometry/vector';
import type { PackDiagnostic } from '../language';
import type { SimulationWarning, TitleLocation } from '../simulator';

/** The first reason why an attempt does not pass. */
export type Difference = (CodeDifference | BlockDifference | StateDifference | MessageDifference) & {
  /** The index in the step's `runs` of the run that failed, unless it was the first. */
  readonly runIndex?: number;
};

export type CodeDifference =
  | {
      readonly kind:
        'noCommand' | 'commentedOut' | 'dependsOnPosition' | 'dependsOnRotation' | 'dependsOnName';
    }
  | { readonly kind: 'lineOrder' }
  | { readonly kind: 'invalidLine'; readonly diagnostic: PackDiagnostic }
  | { readonly kind: 'commandFailed'; readonly warning: SimulationWarning }
  | { readonly kind: 'missingCommand' | 'missingLine' | 'extraCommand'; readonly commandName: string }
  | { readonly kind: 'earlierStep'; readonly stepIndex: number }
  | {
      readonly kind: 'argument';
      readonly parameterName: string;
      readonly expectedText: string;
      readonly actualText: string | undefined;
    };

export interface BlockDifference {
  readonly kind: 'blocks';
  readonly summary: BlockSummary;
  /** One position at which the worlds differ. */
  readonly sample: { readonly position: Vector3; readonly expectedId: string; readonly actualId: string };
}

/** An `offset` is the actual value minus the expected one. */
export type BlockSummary =
  | { readonly kind: 'unchanged' | 'unexpectedChange' | 'state' }
  | { readonly kind: 'material'; readonly expectedId: string; readonly actualId: string }
  | { readonly kind: 'size' | 'position'; readonly axis: Axis; readonly offset: number }
  | { readonly kind: 'overwritten' | 'missingMaterial'; readonly id: string }
  | { readonly kind: 'extra' | 'missing' | 'mismatched'; readonly blockCount: number };

export type StateDifference =
  | { readonly kind: 'missedTarget' | 'extraTarget'; readonly subject: string }
  | {
      readonly kind: 'entityPosition';
      readonly subject: string;
      readonly axis: Axis;
      readonly offset: number;
    }
  | PropertyDifference;

export interface PropertyDifference extends PropertyAddress {
  readonly kind: 'property';
  /** Undefined when the property is absent. */
  readonly expected: PropertyValue | undefined;
  readonly actual: PropertyValue | undefined;
}

export interface PropertyAddress {
  readonly property: PropertyKind;
  /** An entity's name or else its type, or a fake player. Empty for a property of the world. */
  readonly subject: string;
  /** The item, tag, effect, objective, slot or setting. */
  readonly name: string;
}

export type PropertyValue = string | number;

export type PropertyKind =
  | 'entityCount'
  | 'entityName'
  | 'position'
  | 'rotation'
  | 'tag'
  | 'itemCount'
  | 'slot'
  | 'effect'
  | 'effectDuration'
  | 'objective'
  | 'displayName'
  | 'score'
  | 'sidebar'
  | 'sidebarOrder'
  | 'setting';

export type MessageLocation = 'chat' | TitleLocation;

export type MessageDifference =
  | {
      readonly kind: 'messageCount';
      readonly location: MessageLocation;
      readonly expectedCount: number;
      readonly actualCount: number;
    }
  | { readonly kind: 'messageTick'; readonly expectedTick: number; readonly actualTick: number }
  | { readonly kind: 'messageSender' | 'messageText'; readonly expected: string; readonly actual: string }
  | { readonly kind: 'messageStyle' };
