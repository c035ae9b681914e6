import type {
  Credentials,
  PasswordReset,
  Profile,
  ProfileChange,
  PushDevice,
  Registration,
  SignIn,
} from '@tidecall/core/accounts/schemas';
import type { Report, ReviewerReport, Summary } from '@tidecall/core/reports/answer-schemas';
import type {
  FindingsPatch,
  ReviewerEntryRequest,
  UpdateRequest,
} from '@tidecall/core/reports/entry-schemas';
import type {
  ReportFilter,
  ReportQuery,
  StateMove,
  Submission,
  SummaryQuery,
} from '@tidecall/core/reports/request-schemas';
import type {
  ReceivedContentChanges,
  ReceivedPage,
  ReceivedReport,
  ReceivedReviewerReport,
  ReportList,
} from './parse-responses';
import type { ResponseEvent } from './transport';
import type { MultipartUpload, ResumableUpload, UploadDescription } from './upload-calls';

/** For a request that the system makes. `headers` hold an access token, which soon expires. */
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
  getContent(since?: string): Promise<ReceivedContentChanges>;
  /** Whether the server or its proxy responds. Never throws. */
  isReachable(): Promise<boolean>;
  /** Calls `listener` before the call that got the response settles. Returns the unsubscriber. */
  onResponse(listener: (event: ResponseEvent) => void): () => void;
}

/** Every call throws `ApiError` and nothing else. */
export interface TidecallApi extends OpenRoutes {
  getProfile(): Promise<Profile>;
  updateProfile(change: ProfileChange): Promise<Profile>;
  deleteAccount(): Promise<void>;
  registerDevice(device: PushDevice): Promise<void>;

  submitReport(submission: Submission, signal?: AbortSignal): Promise<ReceivedReport>;
  addUpdate(id: string, update: UpdateRequest, signal?: AbortSignal): Promise<ReceivedReport>;
  /** One of the caller's own reports. */
  getReport(id: string, signal?: AbortSignal): Promise<ReceivedReport>;
  listReports(query: Partial<ReportQuery>, signal?: AbortSignal): Promise<ReceivedPage<Report>>;
  deleteReport(id: string, signal?: AbortSignal): Promise<void>;

  /** Sends a whole file in one multipart request. */
  uploadPhoto(upload: MultipartUpload, signal?: AbortSignal): Promise<{ storageKey: string }>;
  /** Creates the full photo's resumable upload, or gives the offset of the one that exists. */
  openUpload(description: UploadDescription, signal?: AbortSignal): Promise<ResumableUpload>;
  /** Sends the bytes that start at `upload.offset`. */
  sendChunk(
    upload: ResumableUpload,
    chunk: Uint8Array,
    signal?: AbortSignal,
  ): Promise<ResumableUpload>;
  /** The address and headers, less Authorization, of a PATCH that starts at `upload.offset`. */
  getChunkTarget(upload: ResumableUpload): { url: string; headers: Record<string, string> };
  photoSource(reportId: string, photoId: string, size?: 'thumb'): Promise<AuthorisedSource>;

  getReviewerReport(id: string, signal?: AbortSignal): Promise<ReceivedReviewerReport>;
  listReviewerReports(
    query: Partial<ReportQuery>,
    signal?: AbortSignal,
  ): Promise<ReceivedPage<ReviewerReport>>;
  listNearbyReports(id: string, signal?: AbortSignal): Promise<ReportList<ReviewerReport>>;
  moveReport(id: string, move: StateMove): Promise<ReceivedReviewerReport>;
  addEntry(id: string, entry: ReviewerEntryRequest): Promise<ReceivedReviewerReport>;
  updateFindings(id: string, patch: FindingsPatch): Promise<ReceivedReviewerReport>;
  setLead(id: string, leadId: string | null): Promise<ReceivedReviewerReport>;
  getSummary(query: SummaryQuery, signal?: AbortSignal): Promise<Summary>;
  exportSource(filter: ReportFilter): Promise<AuthorisedSource>;
}
