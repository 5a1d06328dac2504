import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { name, slug, scheme, version, userInterfaceStyle, web } = getConfig(
    `${projectRoot}/..`,
  ).exp;
  return {
    name,
    slug,
    scheme,
    version,
    userInterfaceStyle,
    web,
    plugins: [['expo-router', { root: '../src/app' }]],
  };
}
