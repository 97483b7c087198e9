import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  received: 'فکس تازه دارید',
  delivered: 'فکس شما رسید',
  failed: 'فکس شما ارسال نشد',
  partlyFailed: 'فکس شما به همه نرسید',
  unseenFailures_one: '{{count, number}} فکس ارسال نشد',
  unseenFailures_other: '{{count, number}} فکس ارسال نشد',
  unseenFailuresDetail: 'برای دیدن علت، باز کنید.',
  dismiss: 'بستن اعلان',
};
