import { createProgramSource, type Builder, type BuildProgram } from '../../../src/core/builders';
import { validatePack } from '../../../src/core/language';
import { runTaskSync } from '../../../src/core/scheduler';
import { simulateFunction, type SimulationOptions } from '../../../src/core/simulator';

export const TEST_CONTEXT = {
  buildName: 'castle/build',
  namespace: 'castle',
  describeComment: ({ code }) => code,
};

export function generateProgram<Parameters>(
  builder: Builder<Parameters>,
  overrides: Partial<Parameters> = {},
) {
  const parameters = builder.schema.parse({ ...builder.defaultParameters, ...overrides });
  return runTaskSync(builder.generateProgram(parameters, TEST_CONTEXT));
}

/** Runs `program` until it is complete, unless `options.tickCount` says otherwise. */
export function runProgram(program: BuildProgram, options: Partial<SimulationOptions> = {}) {
  const source = createProgramSource(program, 'main');
  return runTaskSync(
    simulateFunction(source, { entryFunction: 'main', tickCount: program.tickCount, ...options }),
  );
}

export function getProgramDiagnostics(program: BuildProgram) {
  return runTaskSync(validatePack(createProgramSource(program, 'main')));
}

/** Returns the dotted paths of the parameters that the builder's schema rejects. */
export function getRejectedPaths<Parameters>(builder: Builder<Parameters>, overrides: Partial<Parameters>) {
  const { error } = builder.schema.safeParse({ ...builder.defaultParameters, ...overrides });
  return error?.issues.map((issue) => issue.path.join('.')) ?? [];
}
