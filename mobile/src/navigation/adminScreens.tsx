import { AdminChallengeEditorScreen } from '../screens/admin/AdminChallengeEditorScreen';
import { AdminDrawScreen } from '../screens/admin/AdminDrawScreen';
import { AdminHomeScreen } from '../screens/admin/AdminHomeScreen';
import { AdminMonthListScreen } from '../screens/admin/AdminMonthListScreen';
import { AdminMonthScreen } from '../screens/admin/AdminMonthScreen';
import { AdminPaymentEditorScreen } from '../screens/admin/AdminPaymentEditorScreen';
import { AdminPrizeEditorScreen } from '../screens/admin/AdminPrizeEditorScreen';
import { AdminRedrawScreen } from '../screens/admin/AdminRedrawScreen';
import { EDITOR_OPTIONS } from './editorOptions';
import { RootStack } from './RootStack';

export const ADMIN_SCREENS = (
  <>
    <RootStack.Screen name="AdminHome" component={AdminHomeScreen} />
    <RootStack.Screen name="AdminMonthList" component={AdminMonthListScreen} />
    <RootStack.Screen name="AdminMonth" component={AdminMonthScreen} />
    <RootStack.Screen name="AdminDraw" component={AdminDrawScreen} />
    <RootStack.Group screenOptions={EDITOR_OPTIONS}>
      <RootStack.Screen name="AdminChallengeEditor" component={AdminChallengeEditorScreen} />
      <RootStack.Screen name="AdminPaymentEditor" component={AdminPaymentEditorScreen} />
      <RootStack.Screen name="AdminPrizeEditor" component={AdminPrizeEditorScreen} />
      <RootStack.Screen name="AdminRedraw" component={AdminRedrawScreen} />
    </RootStack.Group>
  </>
);
