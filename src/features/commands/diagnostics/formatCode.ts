const MAX_TEXT_LENGTH = 40;
const MAX_CHOICE_COUNT = 12;

/** Shortens the user's own text so that a message stays readable. */
export function shortenText(text: string): string {
  const characters = [...text];
  return characters.length > MAX_TEXT_LENGTH ? `${characters.slice(0, MAX_TEXT_LENGTH).join('')}…` : text;
}

export function formatChoices(choices: readonly string[]): string {
  return (choices.length > MAX_CHOICE_COUNT ? [...choices.slice(0, MAX_CHOICE_COUNT), '…'] : choices).join(
    ', ',
  );
}
