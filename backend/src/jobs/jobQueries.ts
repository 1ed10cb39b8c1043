import type { Query } from '@tidelane/domain/data/query';
import type { Instant } from '@tidelane/domain/model/base';

export function queryStalledJobs(stalledSince: Instant): Query<'jobs'> {
  return { collection: 'jobs', parent: {}, where: [['updated_at', '<', stalledSince]] };
}
