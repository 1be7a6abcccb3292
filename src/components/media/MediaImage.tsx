import { Image, type ImageContentFit } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolveApiUrl } from '@/api/client';

interface MediaImageProps {
  /** The cache key, since the signed `url` of one image changes daily. */
  mediaId: string;
  url: string;
  contentFit?: ImageContentFit;
  /** Shown if the image fails to load. */
  fallback?: ReactNode;
}

/** A decorative image that fills its parent. */
export function MediaImage({ mediaId, url, contentFit, fallback }: MediaImageProps): ReactNode {
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <View aria-hidden style={styles.fill}>
      {failedUrl === url && fallback}
      <Image
        source={{ uri: resolveApiUrl(url), cacheKey: mediaId }}
        recyclingKey={mediaId}
        cachePolicy="memory-disk"
        contentFit={contentFit}
        onError={() => setFailedUrl(url)}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
