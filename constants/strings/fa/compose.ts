import type { compose as english } from '../en/compose';

export const compose: typeof english = {
  keepDraft: 'نگه‌داشتن پیش‌نویس',
  replace: {
    title: 'پیش‌نویس جایگزین شود؟',
    message: 'فکسی دارید که هنوز فرستاده نشده است. با شروع این فکس، آن پیش‌نویس حذف می‌شود.',
    confirm: 'جایگزینی',
  },
};
