import type { viewer as english } from '../en/viewer';

export const viewer: typeof english = {
  title: 'فکس',
  zoomArea: 'صفحه، با امکان بزرگ‌نمایی',
  pagePosition: 'صفحهٔ {{number, number}} از {{total, number}}',
  goToPage: 'رفتن به صفحهٔ {{number, number}}',
  reply: 'پاسخ',
  forward: 'بازفرست',
  sign: 'امضا',
  share: 'هم‌رسانی',
  sharePdf: 'هم‌رسانی به‌صورت PDF',
  shareOriginal: 'هم‌رسانی فایل اصلی',
  rotate: 'چرخاندن',
  markUnread: 'علامت‌گذاری به‌عنوان خوانده‌نشده',
  deleted: 'فکس حذف شد',
  note: {
    title: 'یادداشت',
    add: 'افزودن یادداشت',
    edit: 'ویرایش یادداشت',
    placeholder: 'این فکس دربارهٔ چیست؟ یادداشت را فقط شما می‌بینید.',
  },
  incomplete: 'تماس قطع شد و شاید چند صفحه نرسیده باشد. از فرستنده بخواهید دوباره بفرستد.',
  unreadable: {
    title: 'این فکس نمایش داده نمی‌شود',
    message:
      'فکس آسیب‌دیده رسیده است. از فرستنده بخواهید دوباره بفرستد، یا فایل را در برنامهٔ دیگری باز کنید.',
  },
  notSaved: 'این فکس روی این دستگاه ذخیره نشده است. با وصل شدن اینترنت باز می‌شود.',
  notFound: { title: 'این فکس اینجا نیست', message: 'یا حذف شده، یا پیوند نادرست است.' },
};
