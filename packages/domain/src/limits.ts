const MEBIBYTE = 1024 * 1024;

// Text limits count Unicode code points.
export const MAX_NAME_LENGTH = 80;
export const MAX_EVENT_TITLE_LENGTH = 120;
export const MAX_MEMORY_TITLE_LENGTH = 200;
export const MAX_CAPTION_LENGTH = 2_000;
export const MAX_BODY_LENGTH = 20_000;
export const MAX_QUOTE_LENGTH = 500;
export const MAX_QUOTE_CONTEXT_LENGTH = 2_000;
export const MAX_QUESTION_LENGTH = 500;
export const MAX_TRANSCRIPT_LENGTH = 200_000;
export const MAX_COMMENT_LENGTH = 5_000;
export const MAX_PLACE_LABEL_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_KEY_LENGTH = 200;
export const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 2_000;

export const MIN_YEAR = 1500;

export const MAX_PHOTOS_PER_BATCH = 20;
export const MAX_DOCUMENT_PAGES = 30;
export const MAX_IMAGE_EDGE_PX = 2_560;
export const MAX_IMAGE_PIXELS = 210_000_000;
export const MAX_IMAGE_BYTES = 200 * MEBIBYTE;
export const MAX_RECORDING_DURATION_SEC = 15 * 60;
export const MAX_AUDIO_DURATION_SEC = 4 * 60 * 60;
export const MAX_AUDIO_BYTES = 2_000 * MEBIBYTE;
export const MAX_OWNED_STORIES = 500;
export const MAX_STORY_BYTES = 100 * 1024 * MEBIBYTE;
/** The text of a story's rows and revisions, plus ROW_OVERHEAD_BYTES for each of them. */
export const MAX_STORY_TEXT_BYTES = 256 * MEBIBYTE;
export const ROW_OVERHEAD_BYTES = 1024;
export const MAX_GEDCOM_BYTES = 100 * MEBIBYTE;
export const WAVEFORM_PEAK_COUNT = 96;

export const MAX_MUTATIONS_PER_REQUEST = 100;
export const MAX_MUTATION_REQUEST_BYTES = 4 * MEBIBYTE;
export const MAX_REQUEST_BYTES = 64 * 1024;
export const MAX_JSON_VALUES = 30_000;
/** Per server instance. */
export const MAX_WEBSOCKETS_PER_USER = 250;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
export const MAX_SIGN_IN_CODE_ATTEMPTS = 5;
export const MAX_SIGN_IN_CODES_PER_HOUR = 5;
export const SESSION_IDLE_TTL_DAYS = 180;
export const SESSION_ABSOLUTE_TTL_DAYS = 365;
export const INVITE_TTL_DAYS = 14;
export const SIGNED_URL_TTL_MINUTES = 15;
export const TRIAL_DAYS = 30;
export const DELETED_ITEM_RETENTION_DAYS = 30;
