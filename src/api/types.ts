import type { components } from './schema';

export type Schemas = components['schemas'];

export type AuthReply = Schemas['Session'];
export type AuthRequest = Schemas['SignInRequest'];
export type CommentRecord = Schemas['Comment'];
export type CommentRequest = Schemas['CommentCreateRequest'];
export type Device = Schemas['Device'];
export type ErrorBody = Schemas['Error'];
export type ExpiringCode = Schemas['IssuedCode'];
export type FollowReply = Schemas['FollowerSession'];
export type FollowRequest = Schemas['FollowRequest'];
export type Health = Schemas['Health'];
export type MediaManifestEntry = Schemas['MediaManifestEntry'];
export type MediaRequest = Schemas['MediaCreateRequest'];
export type NotificationPage = Schemas['NotificationPage'];
export type NotificationRecord = Schemas['Notification'];
export type Profile = Schemas['Profile'];
export type RecoveryCode = Schemas['RecoveryCode'];
export type ServerErrorCode = Schemas['ErrorCode'];
export type ServerStatus = Schemas['ServerStatus'];
export type ShareLinkRecord = Schemas['ShareLink'];
export type StepPatch = Schemas['PatchedStepUpdateRequest'];
export type StepRecord = Schemas['Step'];
export type StepRequest = Schemas['StepCreateRequest'];
export type SyncPage = Schemas['SyncPage'];
export type TripAuthorRecord = Schemas['TripAuthor'];
export type TripPatch = Schemas['PatchedTripUpdateRequest'];
export type TripRecord = Schemas['Trip'];
export type TripRequest = Schemas['TripCreateRequest'];
export type TripStats = Schemas['Stats'];
export type UploadState = Schemas['MediaUpload'];
export type ViewRequest = Schemas['StepViewRequest'];

export interface EmailSubscription {
  email: string | null;
  isConfirmed: boolean;
}
