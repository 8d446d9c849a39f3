// uuid needs crypto.getRandomValues, which Hermes lacks, so this import comes first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativePlatform } from './src/native/nativePlatform';
import { createAppRuntime } from './src/store/runtime';

// The runtime lives outside React, so recording continues without a mounted screen.
const runtime = createAppRuntime(createNativePlatform());

function Root() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Root);
