import type { ConfigContext } from 'expo/config';

/** Extends app.json. Only an export prerenders, because Expo's dev server cannot do so with web workers. */
export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  const output = process.env.NODE_ENV === 'development' ? 'single' : 'static';
  return { ...config, web: { ...config.web, output } };
}
