import type { ReactNode } from 'react';
import { View } from 'react-native';

import { router } from 'expo-router';
import { shallow } from 'zustand/shallow';

import { ScheduleOption } from '@/components/schedule/schedule-option';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useDraft, useDraftActions, useDraftState } from '@/contexts/draft-context';
import { useLocale } from '@/contexts/locale-context';
import { resolveOptions } from '@/domain/draft/draft-job';
import { COVER_SOURCE_ID } from '@/domain/draft/render-keys';
import type { SendDefaults, SendOptions } from '@/domain/models/account';
import { useSaveSendDefaults, useSendDefaults } from '@/hooks/use-send-defaults';
import { showToast } from '@/hooks/use-toast-store';
import { getErrorMessage } from '@/utils/error-message';

import { RetryOption, TelefaxOption } from './send-option-rows';

const MAX_EXCERPT_LENGTH = 70;

function createExcerpt(text: string): string {
  const line = text.trim().replace(/\s+/g, ' ');
  return line.length > MAX_EXCERPT_LENGTH ? `${line.slice(0, MAX_EXCERPT_LENGTH)}…` : line;
}

function CoverOption(): ReactNode {
  const { t } = useLocale();
  const { hasCover, coverText } = useDraft();
  const { setFields } = useDraftActions();
  return (
    <View>
      <SwitchRow
        icon="contact-page"
        title={t('compose.cover.title')}
        detail={t('compose.cover.description')}
        value={hasCover}
        onValueChange={(isOn) => setFields({ hasCover: isOn })}
      />
      {hasCover && (
        <Row
          icon="edit-note"
          title={t('compose.cover.message')}
          detail={createExcerpt(coverText) || t('compose.cover.placeholder')}
          onPress={() =>
            router.navigate({ pathname: '/compose/text', params: { pageId: COVER_SOURCE_ID } })
          }
        />
      )}
    </View>
  );
}

function SaveDefaultsCard({ settings }: { settings: SendDefaults }): ReactNode {
  const { t } = useLocale();
  // Mounting this query is what fetches the defaults each time that Compose opens.
  const areDefaults = shallow(useSendDefaults().data, settings);
  const { mutate, isPending, error } = useSaveSendDefaults();

  function saveDefaults(): void {
    mutate(settings, {
      onSuccess: () => showToast({ message: t('compose.options.defaultsSaved') }),
    });
  }

  return (
    <>
      <Card>
        <Row
          icon="bookmark-border"
          title={t('compose.options.saveDefaults')}
          detail={t(
            areDefaults ? 'compose.options.areDefaults' : 'compose.options.saveDefaultsDescription',
          )}
          trailing={areDefaults ? <Icon name="check" /> : null}
          disabled={isPending}
          onPress={saveDefaults}
        />
      </Card>
      {error && (
        <Banner
          variant="error"
          message={getErrorMessage(t, error)}
          action={{ label: t('common.retry'), onPress: saveDefaults }}
        />
      )}
    </>
  );
}

export function OptionsSection(): ReactNode {
  const { t } = useLocale();
  const draft = useDraft();
  const defaults = useDraftState((state) => state.defaults);
  const { setFields } = useDraftActions();
  const options = resolveOptions({ draft, defaults });

  function changeOptions(changes: Partial<SendOptions>): void {
    setFields({ options: { ...draft.options, ...changes } });
  }

  return (
    <Section title={t('compose.options.title')}>
      <Card>
        <ScheduleOption
          scheduledAt={draft.scheduledAt}
          onChange={(scheduledAt) => setFields({ scheduledAt })}
        />
        <RetryOption options={options} onChange={changeOptions} />
        <TelefaxOption options={options} onChange={changeOptions} />
        <CoverOption />
      </Card>
      <SaveDefaultsCard
        settings={{ ...options, defaultCountry: draft.country ?? defaults.defaultCountry }}
      />
    </Section>
  );
}
