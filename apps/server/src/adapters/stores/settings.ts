import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** A setting that names a file. It parses to the file's content. */
function createFileSchema<Content>(description: string, parseContent: (bytes: Buffer) => Content) {
  return z.string().transform((filePath, context) => {
    try {
      return parseContent(readFileSync(filePath));
    } catch {
      // The parser's own message could quote a private key.
      context.addIssue(`${filePath} is not a readable ${description}`);
      return z.NEVER;
    }
  });
}

function parsePrivateKey(pem: string, expectedType: 'ec' | 'rsa'): string {
  z.literal(expectedType).parse(createPrivateKey(pem).asymmetricKeyType);
  return pem;
}

const serviceAccountKeySchema = z.object({ client_email: z.email(), private_key: z.string() });

const offerShape = {
  SUBSCRIPTION_PRODUCT_IDS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(z.string().regex(/^[\w.-]+$/, 'Expected a product ID')).min(1)),
  TERMS_URL: z.httpUrl(),
  PRIVACY_URL: z.httpUrl(),
};
const appStoreShape = {
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.guid(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: createFileSchema('.p8 key', (bytes) =>
    parsePrivateKey(bytes.toString(), 'ec'),
  ),
  APP_STORE_ROOT_CERTIFICATE_FILE: createFileSchema(
    'certificate',
    (bytes) => new X509Certificate(bytes).raw,
  ),
};
const appStoreOptionsShape = { APP_STORE_ALLOW_SANDBOX: z.stringbool().optional() };
const googlePlayShape = {
  GOOGLE_PLAY_KEY_FILE: createFileSchema('service account key', (bytes) => {
    const key = serviceAccountKeySchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
    return { email: key.client_email, key: parsePrivateKey(key.private_key, 'rsa') };
  }),
  GOOGLE_PLAY_PUSH_EMAIL: z.email(),
};

export const storeSettingsShape = z
  .object({ ...offerShape, ...appStoreShape, ...appStoreOptionsShape, ...googlePlayShape })
  .partial().shape;

type StoreSettings<Shape extends z.ZodRawShape> = z.output<z.ZodObject<typeof offerShape & Shape>> &
  Record<'APP_IDENTIFIER' | 'PUBLIC_URL', string>;
export type AppStoreSettings = StoreSettings<typeof appStoreShape & typeof appStoreOptionsShape>;
export type GooglePlaySettings = StoreSettings<typeof googlePlayShape>;

type Settings = Record<string, unknown>;

function listMissingNames(settings: Settings, storeShape: z.ZodRawShape): string[] {
  return ['APP_IDENTIFIER', ...Object.keys({ ...offerShape, ...storeShape })].filter(
    (name) => settings[name] === undefined,
  );
}

export function hasAppStoreSettings(settings: Settings): settings is AppStoreSettings {
  return listMissingNames(settings, appStoreShape).length === 0;
}

export function hasGooglePlaySettings(settings: Settings): settings is GooglePlaySettings {
  return listMissingNames(settings, googlePlayShape).length === 0;
}

/** A store takes all of its settings or none. */
export function listStoreSettingProblems(settings: Settings): string[] {
  return [appStoreShape, googlePlayShape].flatMap((storeShape) => {
    const presentName = Object.keys(storeShape).find((name) => name in settings);
    if (!presentName) return [];
    return listMissingNames(settings, storeShape).map(
      (name) => `${name}: Required with ${presentName}`,
    );
  });
}
