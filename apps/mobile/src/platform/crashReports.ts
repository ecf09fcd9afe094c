import * as Sentry from '@sentry/react-native';

import { scrubEvent } from './scrubEvent';

/** Starts Sentry, and returns the function that reports a caught error. */
export function startCrashReports(dsn: string): (error: unknown) => void {
  Sentry.init({
    dsn,
    beforeSend: scrubEvent,
    // Native crashes skip `beforeSend`, so nothing private may be gathered in the first place.
    // Breadcrumbs record URLs, and a tile's URL is a location.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    // The iOS SDK's own switches, which are passed through to it.
    ...{ enableNetworkBreadcrumbs: false, enableAutoBreadcrumbTracking: false },
  });
  return (error) => void Sentry.captureException(error);
}
