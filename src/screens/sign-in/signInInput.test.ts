import { extractCode, validateEmail } from './signInInput';

describe('extractCode', () => {
  it.each([
    ['a partial code', '048', '048'],
    ['spaces and dashes', ' 048 - 213\n', '048213'],
    ['a whole sentence', '048213 is your code. It expires in 10 minutes.', '048213'],
    ['a paste after typed digits', '04048213', '048213'],
    ['letters', 'code', ''],
  ])('handles %s', (_description, text, expected) => {
    expect(extractCode(text)).toBe(expected);
  });
});

describe('validateEmail', () => {
  it.each(['', 'chef', 'chef@yacht', 'chef @example.com', 'a@b@example.com'])(
    'rejects "%s"',
    email => {
      expect(validateEmail(email)).toMatch(/email address/);
    },
  );

  it('accepts an address with a tag and a subdomain', () => {
    expect(validateEmail("o'neill+galley@crew.example.com")).toBeUndefined();
  });
});
