import { reportRequestSchema } from '@tidelane/domain/reports/reportProtocol';
import { defineCallable } from '../defineCallable';
import { buildReport } from './buildReport';

export const getReport = defineCallable(reportRequestSchema, buildReport, { memory: '512MiB' });
