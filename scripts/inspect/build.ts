import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { createProgramSource, type Builder } from '../../src/core/builders';
import { chestBuilder } from '../../src/core/builders/chest/chestBuilder';
import { demolitionBuilder } from '../../src/core/builders/demolition/demolitionBuilder';
import { houseBuilder } from '../../src/core/builders/house/houseBuilder';
import { imageBuilder } from '../../src/core/builders/image/imageBuilder';
import { createPackFiles } from '../../src/core/pack/createPackFiles';
import { parseJson } from '../../src/core/pack/packJson';
import { MAIN_FUNCTION_PATH } from '../../src/core/pack/packPaths';
import { encodeText } from '../../src/core/pack/packText';
import { runTaskSync } from '../../src/core/scheduler';
import { InspectError } from './InspectError';

const BUILDERS: readonly Builder<object>[] = [houseBuilder, chestBuilder, demolitionBuilder, imageBuilder];
const NAMESPACE = 'build';

interface BuildArguments {
  readonly kind: string;
  readonly parametersJson: string;
  readonly outputDirectory: string;
}

export function inspectBuild({ kind, parametersJson, outputDirectory }: BuildArguments): {
  entryFunction: string;
  commandCount: number;
} {
  const builder = BUILDERS.find((candidate) => candidate.kind === kind);
  if (!builder)
    throw new InspectError({ kind: 'unknownBuilder', choices: BUILDERS.map((choice) => choice.kind) });
  const parameters = parseParameters(builder, parametersJson);
  if (existsSync(outputDirectory) && readdirSync(outputDirectory).length > 0)
    throw new InspectError({ kind: 'outputDirectoryNotEmpty', outputDirectory });

  const entryFunction = `${NAMESPACE}/${kind}`;
  const program = runTaskSync(
    builder.generateProgram(parameters, { buildName: entryFunction, namespace: NAMESPACE }),
  );
  const { functions, tickJson } = createProgramSource(program, entryFunction);

  const files = createPackFiles({ name: kind, createUuid: randomUUID });
  files.delete(MAIN_FUNCTION_PATH);
  for (const file of functions.values()) files.set(file.path, encodeText(file.text));
  if (tickJson) files.set(tickJson.path, encodeText(tickJson.text));
  for (const [filePath, bytes] of files) {
    const outputPath = path.join(outputDirectory, filePath);
    mkdirSync(path.dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, bytes);
  }
  return { entryFunction, commandCount: program.commandCount };
}

function parseParameters({ schema, defaultParameters }: Builder<object>, parametersJson: string): object {
  const json = parseJson(parametersJson);
  if (json.kind === 'invalidJson') throw new InspectError({ kind: 'invalidJson', parametersJson });
  const result = z
    .looseObject({})
    .transform((overrides): object => ({ ...defaultParameters, ...overrides }))
    .pipe(schema)
    .safeParse(json.value);
  if (result.success) return result.data;
  const issues = result.error.issues.map((issue) => ({
    parameter: issue.path.join('.'),
    message: issue.message,
  }));
  throw new InspectError({ kind: 'invalidParameters', issues });
}
