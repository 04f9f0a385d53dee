import { createTextRule } from '../fields/textRule';

const rule = createTextRule({ maxLength: 3, requiredMessage: 'Required' });

function getFirstMessage(text) {
  return rule.safeParse(text).error?.issues[0].message;
}

test('counts an emoji as one character', () => {
  expect(rule.parse('🏔🏔🏔')).toBe('🏔🏔🏔');
});

test('trims before it counts', () => {
  expect(rule.parse('  Lea\n')).toBe('Lea');
});

test('names the limit for text that is too long', () => {
  expect(getFirstMessage('Noor')).toBe('Use at most 3 characters.');
});

test('treats blank text as missing', () => {
  expect(getFirstMessage('   ')).toBe('Required');
});

test('accepts empty text without a required message', () => {
  expect(createTextRule({ maxLength: 3 }).parse('')).toBe('');
});
