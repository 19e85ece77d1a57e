import { expect, it } from 'vitest';
import { toSearchName } from './search-name.js';

it.each([
  ['  Saint-Tropez ', 'st tropez'],
  ['Ft. Lauderdale', 'fort lauderdale'],
  ['St John’s', 'st johns'],
  ['YALIKAVAK', 'yalikavak'],
  ['Yalıkavak', 'yalikavak'],
  ['İzmir', 'izmir'],
  ['Tromsø', 'tromso'],
  ['Sag Harbor', 'sag harbour'],
  ['Antigua & Barbuda', 'antigua barbuda'],
  ['Antigua and Barbuda', 'antigua barbuda'],
  ['ΡΟΔΟΣ', 'ροδοσ'],
  ['Ρόδος', 'ροδοσ'],
  ['%_％\\', ''],
])('normalises "%s" to "%s"', (text, expected) => {
  expect(toSearchName(text)).toBe(expected);
});
