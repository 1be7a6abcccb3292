import type { TFunction } from 'i18next';

import type { System, VideoAudience, VideoKind } from '@/api/generated';
import { ChapterSchema, VideoRequestSchema } from '@/api/generated/schemas.gen';
import type { FileUpload } from '@/api/uploadFile';
import { formatChapters, parseChapterLine, parseChapters, splitChapterLines } from '@/lib/chapters';
import { splitLinks } from '@/lib/links';
import type { VideoChange } from '@/queries/videoUploads';

export interface VideoFormValues {
  source: 'upload' | 'link';
  /** A file that is chosen but not yet on the server. */
  upload: FileUpload | null;
  link: string;
  title: string;
  description: string;
  kind: VideoKind;
  system: System | null;
  tabId: string | null;
  audience: VideoAudience;
  isFreePreview: boolean;
  chapterText: string;
}

const [LINK_LIMITS] = VideoRequestSchema.properties.linkUrl.anyOf;

export function buildFormValues(
  { body, tabId }: VideoChange,
  upload?: FileUpload,
): VideoFormValues {
  return {
    source: body.linkUrl ? 'link' : 'upload',
    upload: upload ?? null,
    link: body.linkUrl ?? '',
    title: body.title,
    description: body.description ?? '',
    kind: body.kind ?? 'technique',
    system: body.system ?? null,
    tabId,
    audience: body.audience,
    isFreePreview: body.isFreePreview ?? false,
    chapterText: formatChapters(body.chapters ?? []),
  };
}

/** Finds the link in pasted text, which often has a title around it. */
export function findVideoLink(text: string): string | undefined {
  const url = splitLinks(text).find((segment) => segment.url)?.url;
  return url?.startsWith('https://') && url.length <= LINK_LIMITS.maxLength ? url : undefined;
}

export function buildVideoChange(original: VideoChange, values: VideoFormValues): VideoChange {
  const { title, description, kind, system, audience, isFreePreview } = values;
  const source =
    values.source === 'link'
      ? { linkUrl: findVideoLink(values.link) }
      : { mediaId: original.body.mediaId };
  return {
    videoId: original.videoId,
    tabId: values.tabId,
    body: {
      ...source,
      title: title.trim(),
      description,
      kind,
      system,
      audience,
      isFreePreview: isFreePreview && audience === 'subscribers',
      chapters: parseChapters(values.chapterText),
    },
  };
}

/** Returns a message about the first unusable line, if there is one. */
export function validateChapterText(
  t: TFunction,
  text: string,
  durationSec: number | null | undefined,
): string | undefined {
  const { startSec: startLimits, title: titleLimits } = ChapterSchema.properties;
  const seenStarts = new Set<number>();
  for (const line of splitChapterLines(text)) {
    const chapter = parseChapterLine(line);
    if (!chapter) {
      return t('videoEditor.chapterErrors.format', { line });
    }
    if (chapter.title.length > titleLimits.maxLength) {
      return t('videoEditor.chapterErrors.tooLong', { line, maxLength: titleLimits.maxLength });
    }
    if (chapter.startSec >= (durationSec ?? startLimits.maximum)) {
      return t('videoEditor.chapterErrors.pastEnd', { line });
    }
    if (seenStarts.has(chapter.startSec)) {
      return t('videoEditor.chapterErrors.duplicate', { line });
    }
    seenStarts.add(chapter.startSec);
  }
  const { maxItems } = VideoRequestSchema.properties.chapters;
  return seenStarts.size > maxItems
    ? t('videoEditor.chapterErrors.tooMany', { maxItems })
    : undefined;
}
