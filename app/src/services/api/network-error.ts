import { isAxiosError } from 'axios';
import { ApiError } from './api-error';

// React Native passes on a message and no code: OkHttp's exception message on Android, and
// NSError's localizedDescription, in the app's language, on iOS.

/** iOS words an expired certificate like an untrusted one, so these can have other causes. */
const CERTIFICATE_DATE_MESSAGES = [
  /Chain validation failed|Unacceptable certificate|timestamp check failed/i,
  /certificate (has )?expired|certificate (is )?not (yet )?valid/i,
  /The certificate for this server|An SSL error has occurred|A TLS error caused/,
  /(服务器的证书|伺服器的(憑證|證書))|(SSL|TLS) ?(错误|錯誤)/,
];

/** Failures of DNS, of connecting and of the handshake, all of which precede the request. */
const NOT_CONNECTED_MESSAGES = [
  /Unable to resolve host|Failed to connect to|Trust anchor|Hostname .* not verified/i,
  /appears to be offline|hostname could not be found|Could not connect to the server/,
  /似乎已断开与互联网的连接/,
  /ECONNREFUSED|ENETUNREACH/,
];

function getSystemMessage(error: unknown): string {
  // React Native's XMLHttpRequest stores the system's message as the response text.
  const request: Partial<XMLHttpRequest> | undefined = isAxiosError(error) && error.request;
  return request?.responseText || String(error);
}

interface RequestConditions {
  /** The system reported no connection when the request started. */
  wasOffline: boolean;
  /** The phone's date agrees with a recent `Date` header from the server. */
  isDateConfirmed: boolean;
}

/** Classifies a request that failed with no response. */
export function classifyNetworkError(cause: unknown, conditions: RequestConditions): ApiError {
  const message = getSystemMessage(cause);
  const matchesAny = (patterns: RegExp[]) => patterns.some((pattern) => pattern.test(message));
  if (matchesAny(CERTIFICATE_DATE_MESSAGES)) {
    return new ApiError(conditions.isDateConfirmed ? 'no_link' : 'wrong_date', { cause });
  }
  const mayHaveArrived = !conditions.wasOffline && !matchesAny(NOT_CONNECTED_MESSAGES);
  return new ApiError('no_link', { cause, mayHaveArrived });
}
