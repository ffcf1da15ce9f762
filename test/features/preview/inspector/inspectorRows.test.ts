import {
  listChatRows,
  listEntityRows,
  listScoreRows,
  listWorldRows,
} from '../../../../src/features/preview/inspector/inspectorRows';
import { i18n } from '../../../support/i18n';
import { simulateLines } from '../buildContent';

it.each([
  ['tag @s add red', 'Tags', 'red'],
  ['give @s golden_apple 3', 'Golden Apple', '×3'],
  ['effect @s speed 90 1', 'Speed 2', '1:30'],
  ['gamemode creative', 'Game mode', 'creative'],
  ['tp @s 4 5 6', 'Position', '4.5 5 6.5'],
])('shows the effect of "%s" on the player', (line, label, value) => {
  expect(listEntityRows(simulateLines([line]), i18n)).toContainEqual(
    expect.objectContaining({ label, value }),
  );
});

it('lists scores under the unformatted display name of their objective', () => {
  const result = simulateLines([
    'scoreboard objectives add coins dummy "§6Coins"',
    'scoreboard players set bank coins 7',
  ]);
  expect(listScoreRows(result)).toEqual([
    { kind: 'heading', title: 'Coins', detail: 'coins' },
    { kind: 'property', label: 'bank', value: '7' },
  ]);
});

it('names the recipients of a chat message', () => {
  expect(listChatRows(simulateLines(['say hi']), i18n)).toEqual([
    { kind: 'message', text: '[Player] hi', caption: 'Tick 0, to Player' },
  ]);
});

it('lists the most frequent block first', () => {
  const rows = listWorldRows(simulateLines(['setblock 0 5 0 glass', 'fill 0 0 0 2 0 0 stone']), i18n);
  expect(rows.slice(-2)).toMatchObject([
    { label: 'Stone', value: '×3' },
    { label: 'Glass', value: '×1' },
  ]);
});
