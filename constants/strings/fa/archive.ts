import type { archive as english } from '../en/archive';

export const archive: typeof english = {
  refresh: 'تازه‌سازی',
  unread: 'خوانده‌نشده',
  withOthers: '{{name}} و {{number, number}} مورد دیگر',
  sections: { active: 'در جریان', upcoming: 'پیشِ رو' },
  search: { open: 'جست‌وجو', close: 'بستن جست‌وجو', label: 'جست‌وجو با شماره' },
  clearFilters: 'پاک کردن فیلترها',
  direction: { title: 'نوع فکس', any: 'همه', received: 'دریافتی', sent: 'ارسالی' },
  status: { title: 'فیلتر وضعیت', any: 'وضعیت' },
  dates: {
    title: 'بازهٔ تاریخ',
    any: 'هر تاریخ',
    lastDays: '{{number, number}} روز گذشته',
    from: 'از روز',
    to: 'تا روز',
    since: 'از {{from}}',
    until: 'تا {{to}}',
    between: '{{from}} تا {{to}}',
    reversed: 'روز پایان پیش از روز آغاز است.',
  },
  empty: {
    inbox: {
      title: 'هنوز فکسی دریافت نشده',
      message: 'شماره‌تان را به دیگران بدهید. فکس‌هایشان همین‌جا می‌رسد.',
    },
    sent: {
      title: 'هنوز فکسی نفرستاده‌اید',
      message: 'فکس تازه‌ای بفرستید و رسیدنش را همین‌جا دنبال کنید.',
    },
    archive: {
      title: 'بایگانی شما خالی است',
      message: 'هر فکسی که بفرستید یا دریافت کنید اینجا می‌ماند.',
    },
  },
  noMatches: {
    title: 'فکسی پیدا نشد',
    searchHint: 'شمارهٔ کامل یا رقم‌های اول یا آخر آن را بنویسید.',
    filterHint: 'تاریخ دیگری را امتحان کنید یا فیلترها را کمتر کنید.',
    action: 'نمایش همه',
  },
  noSelection: { title: 'یک فکس انتخاب کنید', message: 'همین‌جا، کنار فهرست، باز می‌شود.' },
  offline: {
    unfiltered: 'نمایش فکس‌های ذخیره‌شده',
    filtered: 'جست‌وجو فقط در فکس‌های ذخیره‌شده',
    emptyTitle: 'فکس ذخیره‌شده‌ای برای نمایش نیست',
    savedSince: 'فهرست تا {{date}} ذخیره شده است. بقیه با وصل شدن اینترنت بارگیری می‌شود.',
    moreOnline: 'فهرست کامل با وصل شدن اینترنت بارگیری می‌شود.',
  },
};
