import { deliveryStatusSchema, isFinalStatus } from '@/domain/models/delivery';
import type { ArchiveFilters, Entry } from '@/domain/models/entry';

export const NO_FILTERS: ArchiveFilters = {};

export const LIVE_JOB_FILTERS: ArchiveFilters = {
  statuses: deliveryStatusSchema.options.filter((status) => !isFinalStatus(status)),
};

export function isLiveJob(entry: Entry): boolean {
  return entry.direction === 'sent' && !isFinalStatus(entry.status);
}
