import { taskFilterSchema } from '@tidelane/domain/filter/taskFilter';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { deviceStorage } from '../../mobile/src/store/deviceStorage';
import { getSavedValue, loadSavedValues } from '../../mobile/src/store/savedValues';
import { loadDeviceSample } from './loadSample';

jest.mock('../../mobile/src/store/deviceStorage', () => {
  const { MemoryStorage } = require('../../dev/data/MemoryStorage');
  return { deviceStorage: new MemoryStorage() };
});

const PROJECT_ID = 'fd292ed0-dc90-4f62-ba58-6ab417d52587';
const TASK_ID = 'cbd27ad5-17b4-45e0-a6e4-ca23f4682cbe';

beforeAll(() => {
  deviceStorage.values = loadDeviceSample({ userId: 'ana', workspaceId: randomUUID() });
  return loadSavedValues('ana');
});

test('a board filter of format 1 is restored', () => {
  expect(getSavedValue(`filter/${PROJECT_ID}`, taskFilterSchema)).toMatchObject({
    priorities: ['high'],
  });
});

test('a comment draft of format 1 is restored', () => {
  expect(getSavedValue(`comment_drafts/${TASK_ID}`, z.unknown())).toMatchObject({
    text: 'Unsent comment',
  });
});
