import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Image } from 'expo-image';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { FAX_PAPER_COLOR } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/contexts/color-scheme-context';
import { useDraft } from '@/contexts/draft-context';
import { type DraftSource, findPage } from '@/domain/draft/draft';
import { FAX_PAGE_ASPECT_RATIO } from '@/domain/fax-page';
import type { Rotation } from '@/domain/models/primitives';
import { useBasePageImage, useDraftFileUri } from '@/hooks/use-draft-images';
import type { PageView } from '@/services/drafts/page-views';

const MAX_NAME_LENGTH = 100;

/** Turns a layer as the server does, shrinking it to fit after a quarter turn. */
function getTurnStyle(rotation: Rotation): StyleProp<ViewStyle> {
  const scale = rotation % 180 === 0 ? 1 : FAX_PAGE_ASPECT_RATIO;
  return [StyleSheet.absoluteFill, { transform: [{ rotate: `${rotation}deg` }, { scale }] }];
}

function getSourceName(source: DraftSource | null): string {
  if (source?.kind === 'file') return source.fileName;
  return source?.kind === 'text' ? source.text.trim().slice(0, MAX_NAME_LENGTH) : '';
}

/** Stacks what the device has of a page, so a scan and its signature show while offline. */
function LocalPageLayers({ view }: { view: PageView }): ReactNode {
  const styles = useStyles();
  const page = findPage(useDraft(), view.id);
  const baseImage = useBasePageImage(view.id);
  const overlayUri = useDraftFileUri(page?.edit?.overlay.id ?? null);
  if (!page || !baseImage) {
    return (
      <Text
        variant="caption"
        color="secondInk"
        isCentered
        numberOfLines={1}
        style={styles.sourceName}
      >
        {getSourceName(view.source)}
      </Text>
    );
  }

  const { uri, isLocalPreview } = baseImage;
  // A disk cache would outlive sign-out.
  const imageProps = {
    cachePolicy: 'memory',
    accessibilityLabel: '',
    style: StyleSheet.absoluteFill,
  } as const;
  return (
    <View style={[StyleSheet.absoluteFill, styles.paper]}>
      <View style={getTurnStyle(page.edit?.rotation ?? 0)}>
        <View style={getTurnStyle(isLocalPreview ? page.rotation : 0)}>
          <Image
            {...imageProps}
            source={{ uri }}
            contentFit={isLocalPreview ? 'contain' : 'fill'}
          />
        </View>
        {!!overlayUri && (
          <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            <Image {...imageProps} source={{ uri: overlayUri }} contentFit="fill" />
          </View>
        )}
      </View>
    </View>
  );
}

interface PendingPageProps {
  view: PageView;
  /** Sets the width or the height. */
  style: StyleProp<ViewStyle>;
}

/** A page that the server has not rendered yet, with a mark of its status. */
export function PendingPage({ view, style }: PendingPageProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { status, uploadProgress = 0 } = view;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <LocalPageLayers view={view} />
      {status === 'uploading' ? (
        <View style={styles.track}>
          <View style={[styles.progress, { width: `${uploadProgress * 100}%` }]} />
        </View>
      ) : (
        <View style={styles.badge}>
          {status === 'preparing' && <ActivityIndicator color={colors.moss} />}
          {status === 'waiting' && <Icon name="cloud-off" size={20} color="secondInk" />}
          {status === 'failed' && <Icon name="error-outline" size={20} color="bad" />}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    frame: {
      aspectRatio: FAX_PAGE_ASPECT_RATIO,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADIUS.page,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.outline,
      backgroundColor: colors.raised,
    },
    paper: { backgroundColor: FAX_PAPER_COLOR },
    // An overlay captured in a browser has an opaque white background.
    overlay: { mixBlendMode: 'multiply' },
    sourceName: { position: 'absolute', top: SPACE.xxs, start: SPACE.xxs, end: SPACE.xxs },
    badge: { padding: SPACE.xs, borderRadius: RADIUS.pill, backgroundColor: colors.raised },
    track: {
      width: '70%',
      overflow: 'hidden',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.sand,
    },
    progress: {
      minWidth: SPACE.xs,
      height: 6,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.moss,
    },
  }),
);
