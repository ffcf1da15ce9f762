import type { Entity } from '../entities/Entity';
import type { ObjectiveScores, Score } from '../SimulationResult';

const MAX_SIDEBAR_ROW_COUNT = 15;

/** An entity, or the name of a fake player. */
export type ScoreHolder = Entity | string;

export interface Objective {
  readonly name: string;
  readonly displayName: string;
  readonly scores: Map<ScoreHolder, number>;
}

export class Scoreboard {
  readonly objectives = new Map<string, Objective>();
  sidebar: { readonly objective: Objective; readonly isAscending: boolean } | undefined;

  addObjective(name: string, displayName = name): Objective {
    const objective = { name, displayName, scores: new Map<ScoreHolder, number>() };
    this.objectives.set(name, objective);
    return objective;
  }

  removeObjective(objective: Objective): void {
    this.objectives.delete(objective.name);
    if (this.sidebar?.objective === objective) this.sidebar = undefined;
  }

  /** Returns everyone who has a score in any objective. */
  getHolders(): ScoreHolder[] {
    return [...new Set([...this.objectives.values()].flatMap(({ scores }) => [...scores.keys()]))];
  }

  removeHolder(holder: ScoreHolder): void {
    for (const { scores } of this.objectives.values()) scores.delete(holder);
  }

  getAllScores(): Map<string, ObjectiveScores> {
    return new Map(
      [...this.objectives].map(([name, objective]) => [
        name,
        { ...objective, scores: listScores(objective) },
      ]),
    );
  }

  getSidebarScores(): ObjectiveScores | undefined {
    if (this.sidebar === undefined) return undefined;
    const { objective, isAscending } = this.sidebar;
    const direction = isAscending ? 1 : -1;
    const scores = listScores(objective).sort((first, second) => direction * (first.value - second.value));
    return { ...objective, scores: scores.slice(0, MAX_SIDEBAR_ROW_COUNT) };
  }
}

export function getHolderName(holder: ScoreHolder): string {
  return typeof holder === 'string' ? holder : (holder.name ?? `${holder.type}#${holder.id}`);
}

function listScores(objective: Objective): Score[] {
  return [...objective.scores].map(([holder, value]) => ({
    holderName: getHolderName(holder),
    entityId: typeof holder === 'string' ? undefined : holder.id,
    value,
  }));
}
