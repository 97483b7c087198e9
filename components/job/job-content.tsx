import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { Section } from '@/components/ui/section';
import { useLocale } from '@/contexts/locale-context';
import type { SentFax } from '@/domain/models/fax';
import type { JobActions } from '@/hooks/use-job-actions';

import { JobPages } from './job-pages';
import { JobRecords } from './job-records';
import { JobSummary } from './job-summary';
import { RecipientCard } from './recipient-card';

interface JobContentProps {
  fax: SentFax;
  actions: JobActions;
}

export function JobContent({ fax, actions }: JobContentProps): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <JobSummary fax={fax} actions={actions} />
      {fax.entry.note !== '' && <Banner icon="sticky-note-2" message={fax.entry.note} />}
      <Section title={t('job.recipients')}>
        {fax.deliveries.map((delivery) => (
          <RecipientCard key={delivery.id} fax={fax} delivery={delivery} actions={actions} />
        ))}
      </Section>
      <Section title={t('job.pages')}>
        <JobPages fax={fax} />
      </Section>
      <JobRecords fax={fax} />
    </>
  );
}
