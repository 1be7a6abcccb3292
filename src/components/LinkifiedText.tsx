import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useOpenLink } from '@/hooks/useOpenLink';
import { splitLinks } from '@/lib/links';
import type { ColorName } from '@/theme';

import { Text, type TextProps } from './ui';

interface LinkifiedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  linkColor?: ColorName;
  /** A link takes the touch, so a long press on it does not reach an enclosing control. */
  onLinkLongPress?: () => void;
}

/** A user's text, with web links that open in the in-app browser. */
export function LinkifiedText({
  text,
  linkColor = 'accent',
  onLinkLongPress,
  ...textProps
}: LinkifiedTextProps): ReactNode {
  const openLink = useOpenLink();
  const segments = useMemo(() => splitLinks(text), [text]);
  return (
    <Text {...textProps}>
      {segments.map(({ text: segmentText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            variant={textProps.variant}
            color={linkColor}
            onPress={() => openLink(url)}
            onLongPress={onLinkLongPress}
            style={styles.link}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
