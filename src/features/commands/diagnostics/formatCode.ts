const MAX_TEXT_LENGTH = 40;
const MAX_CHOICE_LIST_LENGTH = 75;

/** Shortens the user's own text so that a message stays readable. */
export function shortenText(text: string): string {
  const characters = [...text];
  return characters.length > MAX_TEXT_LENGTH ? `${characters.slice(0, MAX_TEXT_LENGTH).join('')}…` : text;
}

/** Lists as many whole choices as fit in about two lines on a phone. */
export function formatChoices(choices: readonly string[]): string {
  const list = choices.join(', ');
  if (list.length <= MAX_CHOICE_LIST_LENGTH) return list;
  return `${list.slice(0, list.lastIndexOf(', ', MAX_CHOICE_LIST_LENGTH))}, …`;
}
