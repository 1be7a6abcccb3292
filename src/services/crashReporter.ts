import { captureException, type ErrorEvent, init } from '@sentry/react-native';

export interface CrashReporter {
  reportError: (error: unknown) => void;
}

/** Keeps exception types and stacks. Messages, URLs and extras can quote a user's text. */
function removePersonalContent(event: ErrorEvent): ErrorEvent {
  const values = event.exception?.values?.map((exception) => ({ ...exception, value: undefined }));
  return {
    ...event,
    exception: { values },
    breadcrumbs: undefined,
    extra: undefined,
    message: undefined,
    request: undefined,
    user: undefined,
  };
}

export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { reportError: () => undefined };
  }
  init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: removePersonalContent });
  return { reportError: captureException };
}
