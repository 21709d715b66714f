import { checkEntry } from '@anteroom/contract';
import { expect, test } from 'vitest';

const visitor = { full_name: 'Ana Souza' };

function answer(type, given, required = false) {
  const field = {
    id: 'f',
    type,
    required,
    options: ['Lab', 'Yard'],
    ocr_key: 'none',
  };
  const { value, problems } = checkEntry([field], {
    visitor,
    answers: { f: given },
  });
  return problems ? { problem: problems['answers.f'] } : value.answers.f;
}

test.each([
  ['text', ' KT19 RLM ', 'KT19 RLM'],
  ['text', '   ', undefined],
  ['text', 'x'.repeat(2001), { problem: 'too_long:2000' }],
  ['text', 'a\0b', { problem: 'invalid_characters' }],
  ['text', 'a\ud83d', { problem: 'invalid_characters' }],
  ['text', 'two\nlines 🙂', 'two\nlines 🙂'],
  ['text', true, { problem: 'invalid' }],
  ['phone', '(020) 123-45.67', '0201234567'],
  ['phone', '+1 555 0100', '+15550100'],
  ['phone', '123456', { problem: 'invalid_phone' }],
  ['phone', '1234567890123456', { problem: 'invalid_phone' }],
  ['email', "o'neill@tide.example", "o'neill@tide.example"],
  ['email', 'a@b.example, c@d.example', { problem: 'invalid_email' }],
  ['select', 'Lab', 'Lab'],
  ['select', 'Roof', { problem: 'invalid_option' }],
  ['checkbox', false, false],
  ['signature-acknowledge', 'Ana Souza', 'Ana Souza'],
  ['signature-acknowledge', { drawing: 'M1 2L3 4' }, { drawing: 'M1 2L3 4' }],
  ['signature-acknowledge', { drawing: '"/><b>' }, { problem: 'invalid' }],
])('a %s field, case %#', (type, given, result) => {
  expect(answer(type, given)).toEqual(result);
});

test.each([
  ['text', ' '],
  ['select', undefined],
  ['checkbox', false],
  ['signature-acknowledge', null],
])('a required %s field must be answered', (type, given) => {
  expect(answer(type, given, true)).toEqual({ problem: 'required' });
});

test('the name is required even when the form does not ask for it', () => {
  expect(checkEntry([], { visitor: {}, answers: {} }).problems).toEqual({
    'visitor.full_name': 'required',
  });
});

test('a field with an OCR key is a detail of the visitor, never an answer', () => {
  const company = {
    id: 'f',
    type: 'text',
    required: true,
    options: [],
    ocr_key: 'company',
  };
  expect(
    checkEntry([company], { visitor, answers: { f: 'Verde' } }).problems,
  ).toEqual({
    'answers.f': 'unknown_field',
    'visitor.company': 'required',
  });
});
