export const ROLES = ['owner', 'editor', 'contributor', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

export const ASSIGNABLE_ROLES = ['editor', 'contributor', 'viewer'] as const;
export type AssignableRole = (typeof ASSIGNABLE_ROLES)[number];

export const MEMORY_TYPES = ['photo', 'voice', 'written', 'quote', 'document', 'place'] as const;
export type MemoryType = (typeof MEMORY_TYPES)[number];

export const DOCUMENT_KINDS = ['certificate', 'letter', 'recipe', 'other'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const EVENT_CATEGORIES = [
  'birth',
  'education',
  'graduation',
  'wedding',
  'move',
  'career',
  'child',
  'other',
] as const;
export type EventCategory = (typeof EVENT_CATEGORIES)[number];

export const TRANSCRIPT_SOURCES = ['person', 'automatic'] as const;

export const MEDIA_STATUSES = ['pending', 'uploaded', 'ready', 'rejected'] as const;
export type MediaStatus = (typeof MEDIA_STATUSES)[number];

export const REJECTION_REASONS = [
  'empty',
  'corrupt',
  'unsupported',
  'too_large',
  'too_long',
] as const;
export type RejectionReason = (typeof REJECTION_REASONS)[number];

export const MEDIA_VARIANTS = ['thumbnail', 'preview', 'full'] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

export const ROTATION_DEGREES = [0, 90, 180, 270] as const;
export type RotationDegrees = (typeof ROTATION_DEGREES)[number];
export const EXIF_ORIENTATIONS: Record<RotationDegrees, number> = { 0: 1, 90: 6, 180: 3, 270: 8 };

export const FEEDBACK_CATEGORIES = ['bug', 'idea', 'other'] as const;
export type FeedbackCategory = (typeof FEEDBACK_CATEGORIES)[number];
