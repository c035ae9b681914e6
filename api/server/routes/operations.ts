import type { Operation } from '../http/operation';
import { ALERT_HEALTH_OPERATIONS } from './alert-health';
import { AUTH_OPERATIONS } from './auth';
import { CONTENT_OPERATIONS } from './content';
import { EXPORT_OPERATIONS } from './export';
import { HEALTH_OPERATIONS } from './health';
import { ME_OPERATIONS } from './me';
import { OPEN_APP_OPERATIONS } from './open-app';
import { PAGE_OPERATIONS } from './pages';
import { PHOTO_OPERATIONS } from './photos';
import { REPORT_OPERATIONS } from './reports';
import { REVIEW_OPERATIONS } from './review';
import { SUMMARY_OPERATIONS } from './summary';
import { UPLOAD_OPERATIONS } from './uploads';

/** Every route. This table registers them, enforces their access and feeds OpenAPI. */
export const OPERATIONS: Operation[] = [
  ...AUTH_OPERATIONS,
  ...ME_OPERATIONS,
  ...REPORT_OPERATIONS,
  ...PHOTO_OPERATIONS,
  ...UPLOAD_OPERATIONS,
  ...REVIEW_OPERATIONS,
  ...EXPORT_OPERATIONS,
  ...SUMMARY_OPERATIONS,
  ...CONTENT_OPERATIONS,
  ...HEALTH_OPERATIONS,
  ...ALERT_HEALTH_OPERATIONS,
  ...OPEN_APP_OPERATIONS,
  ...PAGE_OPERATIONS,
];
