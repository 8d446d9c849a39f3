import { ProfileEditorScreen } from '../screens/settings/ProfileEditorScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { EDITOR_OPTIONS } from './editorOptions';
import { RootStack } from './RootStack';

export const SETTINGS_SCREENS = (
  <>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen
      name="ProfileEditor"
      component={ProfileEditorScreen}
      options={EDITOR_OPTIONS}
    />
  </>
);
