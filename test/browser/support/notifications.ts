import type { Page } from '@playwright/test';

declare global {
  interface Window {
    shownNotifications: Notification[];
  }
}

/** Records the notifications that the page raises from now on. Needs the `notifications` permission. */
export async function recordNotifications(page: Page) {
  await page.evaluate(() => {
    window.shownNotifications = [];
    window.Notification = new Proxy(Notification, {
      construct(NativeNotification, [title, options]) {
        const notification = new NativeNotification(title, options);
        window.shownNotifications.push(notification);
        return notification;
      },
    });
  });
  return {
    listTitles: () => page.evaluate(() => window.shownNotifications.map(({ title }) => title)),
    clickLast: () =>
      page.evaluate(() => window.shownNotifications.at(-1)!.dispatchEvent(new Event('click'))),
  };
}
