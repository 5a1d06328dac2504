import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Family Storytelling',
  slug: 'family-storytelling',
  scheme: 'familystorytelling',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-router'],
};

export default config;
