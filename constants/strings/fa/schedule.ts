import type { schedule as english } from '../en/schedule';

export const schedule: typeof english = {
  title: 'زمان‌بندی',
  description: 'ارسال در زمان دلخواه شما',
  change: 'تغییر زمان',
  sheetTitle: 'چه زمانی ارسال شود؟',
  confirm: 'ثبت زمان',
  inAnHour: 'یک ساعت دیگر',
  tomorrowMorning: 'فردا صبح',
  date: 'تاریخ',
  time: 'ساعت',
  skippedTime: 'آن شب ساعت‌ها جلو می‌روند و این ساعت وجود ندارد. ساعت دیگری انتخاب کنید.',
  hasPassed: 'این زمان گذشته است. زمان تازه‌ای انتخاب کنید.',
  inMinutes_one: 'یک دقیقهٔ دیگر',
  inMinutes_other: '{{count, number}} دقیقهٔ دیگر',
  inHours_one: 'یک ساعت دیگر',
  inHours_other: '{{count, number}} ساعت دیگر',
  inDays_one: 'یک روز دیگر',
  inDays_other: '{{count, number}} روز دیگر',
  picker: {
    choose: 'انتخاب',
    hours: 'ساعت',
    minutes: 'دقیقه',
    previousMonth: 'ماه قبل',
    nextMonth: 'ماه بعد',
  },
};
