import type { signIn as english } from '../en/sign-in';

export const signIn: typeof english = {
  title: 'ورود',
  tagline: 'دستگاه فکس شما، در جیبتان',
  description: 'در یک دقیقه اسکن، امضا و ارسال کنید.\nبا شمارهٔ خودتان فکس بگیرید.',
  continueWithGoogle: 'ادامه با گوگل',
  failed: 'ورود انجام نشد. اتصال را بررسی کنید و دوباره تلاش کنید.',
  sessionExpired: 'مهلت ورود شما تمام شده است. دوباره وارد شوید؛ پیش‌نویستان محفوظ است.',
};
