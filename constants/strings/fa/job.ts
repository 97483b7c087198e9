import type { job as english } from '../en/job';

export const job: typeof english = {};
