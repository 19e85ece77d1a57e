import { expect, it } from 'vitest';
import { parseSettings } from '../config.js';
import { storageSettings } from './storage.config.js';

const S3_SETTINGS = {
  S3_BUCKET: 'media',
  S3_REGION: 'eu-west-3',
  S3_ACCESS_KEY_ID: 'id',
  S3_SECRET_ACCESS_KEY: 'secret',
};

it('uses the bucket when a directory is set too', () => {
  const environment = { ...S3_SETTINGS, MEDIA_DIRECTORY: 'media' };

  expect(parseSettings(storageSettings, environment)).toEqual(S3_SETTINGS);
});

it.each([
  ['no storage', {}],
  [
    'a bucket without its secret',
    { ...S3_SETTINGS, S3_SECRET_ACCESS_KEY: '', MEDIA_DIRECTORY: 'media' },
  ],
])('names the required settings given %s', (_title, environment) => {
  expect(() => parseSettings(storageSettings, environment)).toThrow('S3_SECRET_ACCESS_KEY');
});
