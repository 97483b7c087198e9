import type { ReactNode } from 'react';

import { useFaxNotice } from '@/hooks/use-fax-notice';
import { usePushMessages } from '@/hooks/use-push-messages';
import { usePushRegistration } from '@/hooks/use-push-registration';
import { useUnconfirmedSendToast } from '@/hooks/use-unconfirmed-send-toast';

import { NoticeBanner } from './notice-banner';

/** Tells the user of each event once: through the PushChannel if it is registered, else in a banner. */
export function NotificationHost(): ReactNode {
  const mode = usePushRegistration();
  usePushMessages(mode === 'push');
  useUnconfirmedSendToast();
  const notice = useFaxNotice(mode === 'in_app' || mode === 'blocked');
  return notice && <NoticeBanner key={`${notice.entry.id}/${notice.event}`} notice={notice} />;
}
