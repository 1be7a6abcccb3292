import { find } from 'linkifyjs';

export interface TextSegment {
  text: string;
  /** Set if `text` is a web link. */
  url?: string;
}

// expo-web-browser opens no other scheme.
const WEB_URL_PATTERN = /^https?:\/\//i;

/** Splits `text` into plain segments and web links. A link without a scheme gets https. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const link of find(text, 'url', { defaultProtocol: 'https' })) {
    if (WEB_URL_PATTERN.test(link.href)) {
      // Android matches schemes by case, and a phone keyboard capitalizes the first letter.
      const url = link.href.replace(WEB_URL_PATTERN, (scheme) => scheme.toLowerCase());
      segments.push({ text: text.slice(offset, link.start) }, { text: link.value, url });
      offset = link.end;
    }
  }
  return [...segments, { text: text.slice(offset) }].filter((segment) => segment.text !== '');
}
