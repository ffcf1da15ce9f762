import { MAX_FUNCTION_PERMISSION_LEVEL } from '../../../catalog';
import { COMMAND_DEFINITIONS } from '../../../catalog/commands';
import { createLazyValue } from '../../../lazy/createLazyValue';
import type { Candidate, CandidateGroup } from '../candidate';
import type { CompletionSnippet } from '../completion';
import type { CompletionRequest } from '../completionRequest';
import { getSnippetText } from '../getSnippetText';
import { COMMON_NAMES } from './commonNames';

/** Offers snippets only on an otherwise empty line, because a snippet is one or more whole lines. */
export function getCommandGroup(
  from: number,
  { lineText, offset, context }: CompletionRequest,
): CandidateGroup {
  const isLineOtherwiseEmpty = lineText.slice(0, from).trim() === '' && lineText.slice(offset).trim() === '';
  const snippets = isLineOtherwiseEmpty ? context.snippets.map(createSnippetCandidate) : [];
  return { from, candidates: [...getCommandCandidates(), ...snippets] };
}

/** Reads the definitions, so that the first keystroke does not parse the syntax of every command. */
const getCommandCandidates = createLazyValue(() => {
  const candidates = COMMAND_DEFINITIONS.filter(
    ({ permissionLevel }) => permissionLevel <= MAX_FUNCTION_PERMISSION_LEVEL,
  ).flatMap(({ name, aliases = [], overloads, since }) => {
    const suffix = overloads.some((overload) => overload !== '') ? ' ' : '';
    return [name, ...aliases].map((label): Candidate => ({ label, kind: 'command', suffix, since }));
  });
  const commonCandidates = (COMMON_NAMES.commandName ?? []).flatMap(
    (name) => candidates.find(({ label }) => label === name) ?? [],
  );
  return [...new Set([...commonCandidates, ...candidates])];
});

function createSnippetCandidate({ id, title, body }: CompletionSnippet): Candidate {
  const [firstLine = ''] = body.split('\n', 1);
  // A snippet is also found by the name of the command that it starts with.
  return {
    label: title,
    kind: 'snippet',
    text: body,
    detail: getSnippetText(firstLine),
    aliases: [id, firstLine],
  };
}
