import type { contacts as english } from '../en/contacts';

export const contacts: typeof english = {
  title: 'مخاطبان',
  search: 'جستجوی مخاطبان',
  faxLabel: 'فکس',
  add: 'افزودن',
  addCount_one: 'افزودن {{count, number}} گیرنده',
  addCount_other: 'افزودن {{count, number}} گیرنده',
  typeNumber: 'نوشتن شماره',
  denied: {
    title: 'هدهد به مخاطبان دسترسی ندارد',
    message: 'اجازهٔ دسترسی به مخاطبان خاموش است. آن را در تنظیمات روشن کنید یا شماره را بنویسید.',
  },
  unavailable: {
    title: 'مخاطبان اینجا در دسترس نیستند',
    message:
      'این مرورگر اجازهٔ خواندن مخاطبان را به وب‌سایت‌ها نمی‌دهد. می‌توانید شماره را بنویسید.',
  },
  limited: 'هدهد فقط مخاطبانی را می‌بیند که انتخاب کرده‌اید.',
  chooseMore: 'انتخاب بیشتر',
  empty: { title: 'مخاطبی با شماره نیست', message: 'مخاطبانی که شماره تلفن دارند اینجا می‌آیند.' },
  noMatch: { title: 'مخاطبی پیدا نشد', message: 'بخشی از نام یا شماره را امتحان کنید.' },
  problem: {
    mobile: 'شمارهٔ همراه فکس نمی‌گیرد',
    premium: 'تماس با شماره‌های ویژه ممکن نیست',
    missing_area_code: 'پیش‌شماره ندارد',
    extension: 'فکس نمی‌تواند داخلی بگیرد',
    other: 'شمارهٔ فکس معتبر نیست',
  },
};
