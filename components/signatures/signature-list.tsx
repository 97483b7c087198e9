import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FAX_PAPER_COLOR } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { MAX_SIGNATURE_COUNT, type Signature } from '@/domain/models/signature';
import { requestConfirmation } from '@/hooks/use-dialog-store';
import { useDeleteSignature, useSavedSignatures } from '@/hooks/use-saved-signatures';
import { showErrorToast } from '@/hooks/use-toast-store';
import { getErrorMessage } from '@/utils/error-message';
import { formatDate } from '@/utils/format-date';

import { SignatureImage } from './signature-image';

const PREVIEW_SIZE = { width: 96, height: 44 };

interface SignatureRowProps {
  signature: Signature;
  name: string;
  onSelect?(signature: Signature): void;
}

function SignatureRow({ signature, name, onSelect }: SignatureRowProps): ReactNode {
  const styles = useStyles();
  const { t, language } = useLocale();
  const deleteSignature = useDeleteSignature();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('editor.signatures.deleteTitle'),
      message: t('editor.signatures.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteSignature.mutate(signature.id, { onError: showErrorToast });
  }

  const summary = (
    <>
      <View aria-hidden style={styles.preview}>
        <SignatureImage drawing={signature.drawing} minStrokeWidth={1.25} {...PREVIEW_SIZE} />
      </View>
      <View style={styles.texts}>
        <Text variant="label">{name}</Text>
        <Text variant="detail" color="secondInk">
          {formatDate(signature.createdAt, 'dayMonthYear', language)}
        </Text>
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onSelect ? (
        <Touchable onPress={() => onSelect(signature)} style={styles.summary}>
          {summary}
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      <IconButton
        icon="delete-outline"
        color="secondInk"
        label={t('common.remove', { name })}
        isDisabled={deleteSignature.isPending}
        onPress={confirmDeletion}
      />
    </View>
  );
}

interface SignatureListProps extends Pick<SignatureRowProps, 'onSelect'> {
  onAdd(): void;
}

/** Without `onSelect` the list only manages signatures, so adding stops at the account's limit. */
export function SignatureList({ onSelect, onAdd }: SignatureListProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const { data, error, isLoading, isPaused, refetch } = useSavedSignatures();
  const signatures = data ?? [];
  const isAddingDisabled = !onSelect && signatures.length >= MAX_SIGNATURE_COUNT;

  return (
    <View style={styles.list}>
      {!data && isPaused && <Banner icon="cloud-off" message={t('editor.signatures.offline')} />}
      {!data && error && (
        <Banner
          variant="error"
          message={getErrorMessage(t, error)}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      <Card>
        {isLoading && (
          <View style={styles.row}>
            <View style={styles.summary}>
              <Skeleton {...PREVIEW_SIZE} />
              <Skeleton width="40%" />
            </View>
          </View>
        )}
        {signatures.map((signature, index) => (
          <SignatureRow
            key={signature.id}
            signature={signature}
            name={t('editor.signatures.name', { number: signatures.length - index })}
            onSelect={onSelect}
          />
        ))}
        <Row
          icon="draw"
          title={t('editor.signatures.add')}
          detail={t(
            isAddingDisabled ? 'errors.too_many_signatures' : 'editor.signatures.addDetail',
          )}
          disabled={isAddingDisabled}
          onPress={onAdd}
        />
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    list: { gap: SPACE.sm },
    row: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACE.xxs },
    summary: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      paddingVertical: SPACE.sm,
      paddingStart: SPACE.md,
      outlineOffset: -3,
    },
    preview: {
      padding: SPACE.xxs,
      borderRadius: RADIUS.page,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: FAX_PAPER_COLOR,
    },
    texts: { flex: 1 },
  }),
);
