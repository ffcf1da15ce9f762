import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';

/** The parts of an ICU message that a translation must keep: placeholders, and code with its tags. */
export function getMessageStructure(message) {
  const placeholders = listPlaceholders(compileMessageOrThrow(message)).map(([name]) => name);
  return {
    placeholders: [...new Set(placeholders)].sort(),
    markup: [...new Set(message.match(/<code>.*?<\/code>|<\/?\w+\/?>/g))].sort(),
  };
}

/** The plural categories that `locale` uses for counts up to 1,000 but that `message` lacks. */
export function findMissingPluralCategories(message, locale) {
  const plurals = listPlaceholders(compileMessageOrThrow(message)).filter(([, type]) => type === 'plural');
  if (plurals.length === 0) return [];
  const pluralRules = new Intl.PluralRules(locale);
  const categories = new Set(['other', ...[0, 1, 2, 5, 21, 1000].map((count) => pluralRules.select(count))]);
  return [...categories].filter((category) => plurals.some(([, , forms]) => !(category in forms)));
}

function listPlaceholders(tokens) {
  return tokens.filter(Array.isArray).flatMap((token) => [
    token,
    ...Object.values(token[2] ?? {})
      .filter(Array.isArray)
      .flatMap(listPlaceholders),
  ]);
}
