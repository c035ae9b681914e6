import type {
  Credentials,
  PasswordReset,
  Profile,
  ProfileChange,
  PushDevice,
  Registration,
  SignIn,
} from '@tidecall/core/accounts/schemas';
import type { ContentChanges } from '@tidecall/core/content/schemas';
import type { Report, ReportPage } from '@tidecall/core/reports/answer-schemas';
import type {
  ReportFilter,
  ReportQuery,
  StateMove,
  Submission,
} from '@tidecall/core/reports/request-schemas';
import type { PhotoKind } from '@tidecall/core/reports/vocabulary';
import type { UploadPart } from '../files/photo-files';

interface PhotoUpload {
  reportId: string;
  photoId: string;
  kind: PhotoKind;
  file: UploadPart;
  /** The share handed to the system so far, from 0 to 1. It runs ahead of what has arrived. */
  onProgress?: (share: number) => void;
}

/** For an image or a download that fetches for itself. The headers soon run out: ask afresh. */
export interface AuthorisedSource {
  uri: string;
  headers: Record<string, string>;
}

/** The routes that need no sign-in. */
export interface OpenRoutes {
  register(registration: Registration): Promise<SignIn>;
  login(credentials: Credentials): Promise<SignIn>;
  refresh(refreshToken: string): Promise<Omit<SignIn, 'user'>>;
  logout(refreshToken: string): Promise<void>;
  requestPasswordReset(login: string): Promise<void>;
  resetPassword(reset: PasswordReset): Promise<SignIn>;
  getContent(since?: string): Promise<ContentChanges>;
  /** Whether the server's own answer gets through. Never throws. */
  isReachable(): Promise<boolean>;
}

/** Every call throws `ApiError` and nothing else. */
export interface TidecallApi extends OpenRoutes {
  getProfile(): Promise<Profile>;
  updateProfile(change: ProfileChange): Promise<Profile>;
  deleteAccount(): Promise<void>;
  registerDevice(device: PushDevice): Promise<void>;
  submitReport(submission: Submission, signal?: AbortSignal): Promise<Report>;
  uploadPhoto(upload: PhotoUpload, signal?: AbortSignal): Promise<{ storageKey: string }>;
  getReport(id: string, signal?: AbortSignal): Promise<Report>;
  listReports(query: Partial<ReportQuery>, signal?: AbortSignal): Promise<ReportPage>;
  moveReport(id: string, move: StateMove): Promise<Report>;
  deleteReport(id: string, signal?: AbortSignal): Promise<void>;
  photoSource(reportId: string, photoId: string, size?: 'thumb'): Promise<AuthorisedSource>;
  exportSource(filter: ReportFilter): Promise<AuthorisedSource>;
}
