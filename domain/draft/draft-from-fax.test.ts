import {
  createFax,
  createReceivedEntry,
  createSentEntry,
} from '@/test/app/support/archive-fixtures';

import { createDeliveryState } from '../delivery/delivery-state';
import type { DeliveryStatus } from '../models/delivery';
import type { SentFax } from '../models/fax';
import { createJobEditDraft, createReplyDraft } from './draft-from-fax';
import { findFinalPage } from './render-keys';

const scheduledFax = createFax(createSentEntry('job', { status: 'scheduled' })) as SentFax;

function createDelivery(toNumber: string, status: DeliveryStatus) {
  return { ...createDeliveryState({ id: status, faxId: 'job', toNumber }, null, 0), status };
}

test('a reply to a mobile number leaves it as text, to be corrected', () => {
  const fax = createFax(createReceivedEntry('fax', { numbers: ['+989123456789'] }));
  expect(createReplyDraft('draft', fax, [])).toMatchObject({
    replyToId: 'fax',
    recipients: [],
    recipientText: '+989123456789',
  });
});

test('an edit leaves out a cancelled recipient', () => {
  const deliveries = [
    createDelivery('+982188776655', 'cancelled'),
    createDelivery('+983136660000', 'scheduled'),
  ];
  expect(createJobEditDraft('draft', { ...scheduledFax, deliveries }).recipients).toEqual([
    '+983136660000',
  ]);
});

test('an edit makes its cover anew, and does not carry the old one over', () => {
  const draft = createJobEditDraft('draft', { ...scheduledFax, coverText: 'Urgent' });
  expect(draft).toMatchObject({ hasCover: true, coverText: 'Urgent' });
  expect(draft.pages.map((page) => findFinalPage(draft, page)?.id)).toEqual(['job-1']);
});
