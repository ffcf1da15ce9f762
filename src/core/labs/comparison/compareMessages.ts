import type { SimulationResult } from '../../simulator';
import { parseFormattedText, stripFormatting } from '../../text';
import type { Difference, MessageLocation } from '../Difference';
import type { TextComparison } from '../StepDefinition';
import type { Outcomes } from './Outcomes';

const LOCATIONS: readonly MessageLocation[] = ['title', 'subtitle', 'actionbar', 'chat'];

/** One message as one player receives it, so that `title @a` equals `execute as @a run title @s`. */
interface Delivery {
  readonly recipientName: string;
  readonly senderName?: string | undefined;
  readonly text: string;
  readonly tick: number;
}

export function compareMessages(outcomes: Outcomes, textComparison: TextComparison): Difference | undefined {
  const comparisons = LOCATIONS.map((location) => ({
    location,
    expected: listDeliveries(outcomes.expected, location),
    actual: listDeliveries(outcomes.actual, location),
  }));
  // A message that is missing explains more than the same message in the wrong location.
  comparisons.sort(
    (first, second) => Number(first.expected.length === 0) - Number(second.expected.length === 0),
  );

  for (const { location, expected, actual } of comparisons) {
    const recipientDifference = compareRecipients(expected, actual);
    if (recipientDifference) return recipientDifference;
    for (const name of new Set([...expected, ...actual].map(({ recipientName }) => recipientName))) {
      const isRecipient = ({ recipientName }: Delivery): boolean => recipientName === name;
      const difference = compareSequences(
        location,
        expected.filter(isRecipient),
        actual.filter(isRecipient),
        textComparison,
      );
      if (difference) return difference;
    }
  }
  return undefined;
}

function listDeliveries({ chat, titles }: SimulationResult, location: MessageLocation): Delivery[] {
  const messages = location === 'chat' ? chat : titles.filter((title) => title.location === location);
  const visibleMessages = messages.filter(({ text }) => stripFormatting(text).trim() !== '');
  return visibleMessages.flatMap((message) =>
    message.recipientNames.map((recipientName) => ({ ...message, recipientName })),
  );
}

function compareRecipients(expected: Delivery[], actual: Delivery[]): Difference | undefined {
  if (expected.length === 0 || actual.length === 0) return undefined;
  const expectedNames = new Set(expected.map(({ recipientName }) => recipientName));
  const actualNames = new Set(actual.map(({ recipientName }) => recipientName));
  const subject = [...expectedNames, ...actualNames].find(
    (name) => expectedNames.has(name) !== actualNames.has(name),
  );
  if (subject === undefined) return undefined;
  return { kind: expectedNames.has(subject) ? 'missedTarget' : 'extraTarget', subject };
}

function compareSequences(
  location: MessageLocation,
  expected: Delivery[],
  actual: Delivery[],
  textComparison: TextComparison,
): Difference | undefined {
  if (expected.length !== actual.length) {
    return { kind: 'messageCount', location, expectedCount: expected.length, actualCount: actual.length };
  }
  return expected
    .map((delivery, deliveryIndex) => compareDeliveries(delivery, actual[deliveryIndex]!, textComparison))
    .find((difference) => difference !== undefined);
}

function compareDeliveries(
  expected: Delivery,
  actual: Delivery,
  textComparison: TextComparison,
): Difference | undefined {
  if (expected.tick !== actual.tick)
    return { kind: 'messageTick', expectedTick: expected.tick, actualTick: actual.tick };
  if (expected.senderName && actual.senderName && expected.senderName !== actual.senderName) {
    return { kind: 'messageSender', expected: expected.senderName, actual: actual.senderName };
  }
  if (textComparison === 'exact' && normalizeWords(expected.text) !== normalizeWords(actual.text)) {
    return {
      kind: 'messageText',
      expected: stripFormatting(expected.text),
      actual: stripFormatting(actual.text),
    };
  }
  if (textComparison !== 'any' && serializeStyles(expected.text) !== serializeStyles(actual.text)) {
    return { kind: 'messageStyle' };
  }
  return undefined;
}

function normalizeWords(text: string): string {
  return stripFormatting(text)
    .toLowerCase()
    .replace(/[\s.,:;!?'’"]/g, '');
}

function serializeStyles(text: string): string {
  const styles = parseFormattedText(text)
    .filter((span) => span.text.trim() !== '')
    .map((span) => JSON.stringify(Object.entries({ ...span, text: '' }).sort()));
  return [...new Set(styles)].join();
}
