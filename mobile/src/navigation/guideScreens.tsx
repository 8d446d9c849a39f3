import { AdminGuideScreen } from '../screens/guide/AdminGuideScreen';
import { GuideEditorScreen } from '../screens/guide/GuideEditorScreen';
import { GuideEntryScreen } from '../screens/guide/GuideEntryScreen';
import { EDITOR_OPTIONS } from './editorOptions';
import { RootStack } from './RootStack';

export const GUIDE_SCREENS = (
  <>
    <RootStack.Screen name="GuideEntry" component={GuideEntryScreen} />
    <RootStack.Screen name="AdminGuide" component={AdminGuideScreen} />
    <RootStack.Screen name="GuideEditor" component={GuideEditorScreen} options={EDITOR_OPTIONS} />
  </>
);
