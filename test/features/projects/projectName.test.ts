import { createProjectNameSchema, getCopyName } from '../../../src/features/projects/projectName';
import { i18n } from '../../support/i18n';

const schema = createProjectNameSchema(i18n);

it.each(['', '   ', '§a§l', 'x'.repeat(41)])('refuses the name "%s"', (name) => {
  expect(schema.safeParse(name).success).toBe(false);
});

it('counts an emoji as one character', () => {
  expect(schema.safeParse('🏰'.repeat(40)).success).toBe(true);
});

it('numbers a copy with the lowest free number', () => {
  expect(getCopyName('Castle', ['Castle', 'Castle 2'])).toBe('Castle 3');
});

it('continues the numbering of a copy', () => {
  expect(getCopyName('Castle 2', ['Castle 2'])).toBe('Castle 3');
});

it('shortens the name of a copy to the limit', () => {
  expect(getCopyName('x'.repeat(60), [])).toBe(`${'x'.repeat(38)} 2`);
});
