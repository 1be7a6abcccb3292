import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolveApiUrl } from '@/api/client';

interface MediaImageProps {
  /** The cache key, since the signed `url` of one image changes daily. */
  mediaId: string;
  url: string;
  contentFit?: ImageContentFit;
}

/** A decorative image that fills its parent. */
export function MediaImage({ mediaId, url, contentFit }: MediaImageProps): ReactNode {
  return (
    <View aria-hidden style={styles.fill}>
      <Image
        source={{ uri: resolveApiUrl(url), cacheKey: mediaId }}
        recyclingKey={mediaId}
        cachePolicy="memory-disk"
        contentFit={contentFit}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
