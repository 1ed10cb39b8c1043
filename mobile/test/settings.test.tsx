import { transformSync } from '@babel/core';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import inlineSettings from '../settings/inlineSettings';
import { readSettings } from '../settings/readSettings';

describe('readSettings', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'tidelane-settings-'));
  const envFilePath = path.join(directory, '.env');

  beforeAll(() => writeFileSync(envFilePath, '# Comment\nTIDELANE_KEY=file\n'));
  afterAll(() => rmSync(directory, { recursive: true }));

  test('reads the file', () => {
    expect(readSettings(envFilePath, {})).toEqual({ TIDELANE_KEY: 'file' });
  });

  test('prefers the environment to the file', () => {
    expect(readSettings(envFilePath, { TIDELANE_KEY: 'shell' })).toEqual({ TIDELANE_KEY: 'shell' });
  });

  test('omits variables without the prefix', () => {
    expect(readSettings(envFilePath, { HOME: '/home' })).not.toHaveProperty('HOME');
  });

  test('accepts a missing file', () => {
    expect(readSettings(path.join(directory, 'missing'), {})).toEqual({});
  });

  test('reads every value of the unedited example file as empty', () => {
    const settings = readSettings(path.join(__dirname, '../.env.example'), {});

    expect(new Set(Object.values(settings))).toEqual(new Set(['']));
  });
});

describe('inlineSettings', () => {
  function transformSource(source, options) {
    return transformSync(source, { configFile: false, plugins: [[inlineSettings, options]] }).code;
  }

  test('replaces a setting with its value', () => {
    const options = { settings: { TIDELANE_KEY: 'abc' }, isRequired: true };

    expect(transformSource('use(process.env.TIDELANE_KEY);', options)).toBe('use("abc");');
  });

  test('leaves other variables unchanged', () => {
    const source = 'use(process.env.NODE_ENV);';

    expect(transformSource(source, { settings: {}, isRequired: true })).toBe(source);
  });

  test.each([{}, { TIDELANE_KEY: '' }])('fails a release build with settings %j', settings => {
    expect(() =>
      transformSource('use(process.env.TIDELANE_KEY);', { settings, isRequired: true }),
    ).toThrow('A release build requires TIDELANE_KEY. Set it in mobile/.env');
  });

  test('replaces an unset setting with an empty string in a debug build', () => {
    const options = { settings: {}, isRequired: false };

    expect(transformSource('use(process.env.TIDELANE_KEY);', options)).toBe('use("");');
  });
});
