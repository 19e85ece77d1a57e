// uuid needs crypto.getRandomValues, so this import comes first.
import 'react-native-get-random-values';
import { useMemo } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { version as appVersion } from './package.json';
import { getApiUrl } from './src/adapters/native/apiUrl';
import { nativeAdapters } from './src/adapters/native/nativeAdapters';
import { App } from './src/App';

/** A debug build passes `defaultApiUrl`, from MainActivity.kt or AppDelegate.swift. */
function Root({ defaultApiUrl }) {
  const config = useMemo(() => ({ apiUrl: getApiUrl(defaultApiUrl), appVersion }), [defaultApiUrl]);
  return <App adapters={nativeAdapters} config={config} />;
}

AppRegistry.registerComponent(appName, () => Root);
