import type { scanner as english } from '../en/scanner';

export const scanner: typeof english = {
  title: 'اسکن صفحه‌ها',
  hint: 'تمام برگه را در کادر جا دهید.\nلبه‌های آن خودکار پیدا می‌شود.',
  shutter: 'عکس گرفتن',
  torchOn: 'روشن کردن چراغ',
  torchOff: 'خاموش کردن چراغ',
  captureFailed: 'عکس ذخیره نشد. فضای خالی دستگاه را بررسی کنید و دوباره تلاش کنید.',
  tile: 'اسکن صفحهٔ {{number, number}}',
  blurredTile: 'اسکن صفحهٔ {{number, number}}، تار',
  blurredPage: 'صفحهٔ {{number, number}} تار به نظر می‌رسد.',
  blurredPhoto: 'این عکس تار است. دستگاه را ثابت نگه دارید و دوباره عکس بگیرید.',
  adjust: 'برش و فیلتر',
  retake: 'عکس دوباره',
  retaking: 'عکس دوباره از صفحهٔ {{number, number}}',
  moveEarlier: 'انتقال به قبل',
  moveLater: 'انتقال به بعد',
  deleted: 'صفحه حذف شد',
  chooseFile: 'انتخاب فایل به‌جای اسکن',
  denied: {
    title: 'دسترسی به دوربین بسته است',
    message:
      'هدهد از دوربین فقط برای اسکن صفحه‌های فکس استفاده می‌کند. در تنظیمات اجازه دهید و سپس برگردید.',
    webMessage:
      'هدهد از دوربین فقط برای اسکن صفحه‌های فکس استفاده می‌کند. از نماد کنار نوار نشانی، تنظیمات سایت را باز کنید، به دوربین اجازه دهید و دوباره تلاش کنید.',
  },
  unavailable: {
    title: 'دوربینی در دسترس نیست',
    message:
      'این دستگاه دوربین ندارد یا برنامهٔ دیگری از آن استفاده می‌کند. می‌توانید عکس یا PDF آماده‌ای را فکس کنید.',
  },
  adjustTitle: 'تنظیم صفحهٔ {{number, number}}',
  tabs: { crop: 'برش', result: 'نتیجه' },
  corners: {
    topLeft: 'گوشهٔ بالا چپ',
    topRight: 'گوشهٔ بالا راست',
    bottomRight: 'گوشهٔ پایین راست',
    bottomLeft: 'گوشهٔ پایین چپ',
  },
  rotate: 'چرخاندن',
  wholePhoto: 'کل عکس',
  filter: 'فیلتر',
  filters: { black_and_white: 'سیاه‌وسفید', grey: 'خاکستری' },
  darkness: 'پررنگی',
  darknessLevels: {
    lightest: 'خیلی کم',
    lighter: 'کم',
    normal: 'معمولی',
    darker: 'زیاد',
    darkest: 'خیلی زیاد',
  },
  resultImage: 'صفحه پس از برش و فیلتر',
  landscapeNote: 'صفحهٔ افقی چرخانده فرستاده می‌شود تا درشت بماند.',
  editedNote:
    'متن و امضای افزوده با برش یا چرخش تازه جابه‌جا نمی‌شوند. بعد از تغییر، جایشان را بررسی کنید.',
  keep: 'تأیید صفحه',
};
