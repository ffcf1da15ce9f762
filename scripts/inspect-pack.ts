// Runs the app's core on a pack, without a device, and prints one JSON object. See docs/development.md.
import { parseArgs } from 'node:util';
import { inspectBuild } from './inspect/build';
import { inspectExport } from './inspect/export';
import { InspectError } from './inspect/InspectError';
import { loadPack } from './inspect/loadPack';
import { inspectSimulation } from './inspect/simulate';
import { inspectValidation } from './inspect/validate';

const USAGE = [
  'validate <pack> [--runs N]',
  'simulate <pack> <function> [--ticks N] [--runs N]',
  'export <pack> <output.mcpack or .mcworld> [--fix]',
  'build <kind> <parameters as JSON> <outputDirectory>',
];

async function runSubcommand(): Promise<unknown> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { runs: { type: 'string' }, ticks: { type: 'string' }, fix: { type: 'boolean' } },
  });
  const runCount = parseCount('runs', values.runs, 1);
  const tickCount = parseCount('ticks', values.ticks, 0);

  function getArgument(index: number): string {
    const argument = positionals[index];
    if (argument === undefined) throw new InspectError({ kind: 'missingArgument', usage: USAGE });
    return argument;
  }

  switch (getArgument(0)) {
    case 'validate':
      return inspectValidation(await loadPack(getArgument(1)), { runCount });
    case 'simulate':
      return inspectSimulation(await loadPack(getArgument(1)), {
        entryFunction: getArgument(2),
        tickCount,
        runCount,
      });
    case 'export':
      return inspectExport(await loadPack(getArgument(1)), {
        outputPath: getArgument(2),
        shouldFix: values.fix,
      });
    case 'build':
      return inspectBuild({
        kind: getArgument(1),
        parametersJson: getArgument(2),
        outputDirectory: getArgument(3),
      });
    default:
      throw new InspectError({ kind: 'unknownSubcommand', usage: USAGE });
  }
}

function parseCount(option: string, text: string | undefined, minimum: number): number | undefined {
  if (text === undefined) return undefined;
  if (!/^\d+$/.test(text) || Number(text) < minimum)
    throw new InspectError({ kind: 'invalidOption', option, text, minimum });
  return Number(text);
}

runSubcommand().then(
  (output) => console.log(JSON.stringify(output)),
  (error: unknown) => {
    const isRefusal = error instanceof InspectError;
    if (!isRefusal) console.error(error);
    console.log(
      JSON.stringify({ error: isRefusal ? error.refusal : { kind: 'failed', message: String(error) } }),
    );
    process.exitCode = 1;
  },
);
