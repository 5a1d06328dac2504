import type { Feature } from '../../feature';

/** Serves the files by which iOS and Android verify that invite links may open the phone app. */
export const appLinksFeature: Feature = {
  registerPages(app, { config }) {
    const { APP_IDENTIFIER, APPLE_TEAM_ID, ANDROID_CERTIFICATE_FINGERPRINTS } = config;
    if (APP_IDENTIFIER && APPLE_TEAM_ID) {
      app.get('/.well-known/apple-app-site-association', () => ({
        applinks: {
          details: [
            { appIDs: [`${APPLE_TEAM_ID}.${APP_IDENTIFIER}`], components: [{ '/': '/join/*' }] },
          ],
        },
      }));
    }
    if (APP_IDENTIFIER && ANDROID_CERTIFICATE_FINGERPRINTS) {
      app.get('/.well-known/assetlinks.json', () => [
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: APP_IDENTIFIER,
            sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
          },
        },
      ]);
    }
  },
};
