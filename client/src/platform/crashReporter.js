import * as Sentry from '@sentry/react-native';

const CONNECTION_CATEGORY = 'connection';

// Native crash reports bypass beforeSend, so the native SDKs must not collect these at all.
const NATIVE_BREADCRUMB_OPTIONS = {
  enableActivityLifecycleBreadcrumbs: false,
  enableAppComponentBreadcrumbs: false,
  enableAppLifecycleBreadcrumbs: false,
  enableAutoBreadcrumbTracking: false,
  enableNetworkBreadcrumbs: false,
  enableNetworkEventBreadcrumbs: false,
  enableSystemEventBreadcrumbs: false,
  enableUserInteractionBreadcrumbs: false,
};

const isConnectionBreadcrumb = ({category}) => category === CONNECTION_CATEGORY;

/** `extra` holds the serialized properties of a thrown object, such as a request's token and body. */
function scrubEvent({extra, request, user, breadcrumbs, ...event}) {
  return {...event, breadcrumbs: breadcrumbs?.filter(isConnectionBreadcrumb)};
}

/**
 * Without a DSN the SDK is never initialized, and both methods do nothing. Sentry.wrap is not used,
 * because it records the text of touched views.
 */
export function createCrashReporter({dsn}) {
  if (dsn) {
    Sentry.init({
      dsn,
      ...NATIVE_BREADCRUMB_OPTIONS,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      beforeBreadcrumb: breadcrumb =>
        isConnectionBreadcrumb(breadcrumb) ? breadcrumb : null,
      beforeSend: scrubEvent,
    });
  }

  return {
    addConnectionBreadcrumb(state) {
      Sentry.addBreadcrumb({category: CONNECTION_CATEGORY, message: state});
    },
    captureError(error) {
      Sentry.captureException(error);
    },
  };
}
