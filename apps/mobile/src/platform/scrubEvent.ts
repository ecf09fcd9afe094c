import type { ErrorEvent } from '@sentry/react-native';
import { pick } from 'es-toolkit';

const PRIVATE_TEXT = [
  /[a-z][\w+.-]*:\/\/\S+/gi, // an address, which may be a tile's or carry a sign-in code
  /\d+([/_-]\d+){2,}/g, // a tile's zoom, x and y
  /\d{1,3}[.,]\d{3,}/g, // a coordinate
  /\d+(:\d+){6}/g, // a SIGPAC reference
  /(\b[XYZ][\s-]?)?\d{1,2}[.\s]?\d{3}[.\s]?\d{3}[\s-]?[A-Z]?/gi, // a DNI or NIE
  /(?=[\w.~+/=-]*\d)[\w.~+/=-]{14,}/g, // a token, an id or a cadastral reference
  /\S+@\S+\.\S+/g,
];

const CODE_FILE = /\.(bundle|jsbundle|[jt]sx?|java|kt)$/;

function scrubText(text: string | undefined): string | undefined {
  return text && PRIVATE_TEXT.reduce((rest, pattern) => rest.replace(pattern, '[removed]'), text);
}

/** Keeps only what is listed here: what failed, where in the code, and on what kind of phone. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { os = {}, device = {} } = event.contexts ?? {};
  return {
    ...pick(event, ['type', 'event_id', 'timestamp', 'level', 'platform', 'sdk']),
    ...pick(event, ['release', 'dist', 'environment', 'debug_meta']),
    contexts: { os: pick(os, ['name', 'version']), device: pick(device, ['family', 'model']) },
    message: scrubText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map(({ type, value, stacktrace, mechanism }) => ({
        type: scrubText(type),
        value: scrubText(value),
        mechanism: mechanism && pick(mechanism, ['type', 'handled']),
        stacktrace: {
          // A line of a message that holds an address can be mistaken for a frame.
          frames: stacktrace?.frames
            ?.filter((frame) => CODE_FILE.test(frame.filename ?? ''))
            .map((frame) =>
              pick(frame, ['filename', 'function', 'module', 'lineno', 'colno', 'in_app'])
            ),
        },
      })),
    },
  };
}
