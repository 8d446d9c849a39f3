import { AdminAuditLogScreen } from '../screens/moderation/AdminAuditLogScreen';
import { AdminJourneyDetailScreen } from '../screens/moderation/AdminJourneyDetailScreen';
import { AdminJourneyRejectionScreen } from '../screens/moderation/AdminJourneyRejectionScreen';
import { AdminReportScreen } from '../screens/moderation/AdminReportScreen';
import { AdminRiderDetailScreen } from '../screens/moderation/AdminRiderDetailScreen';
import { AdminRiderRenameScreen } from '../screens/moderation/AdminRiderRenameScreen';
import { AdminRidersScreen } from '../screens/moderation/AdminRidersScreen';
import { AdminTeamRenameScreen } from '../screens/moderation/AdminTeamRenameScreen';
import { AdminTeamsScreen } from '../screens/moderation/AdminTeamsScreen';
import { EDITOR_OPTIONS } from './editorOptions';
import { RootStack } from './RootStack';

export const MODERATION_SCREENS = (
  <>
    <RootStack.Screen name="AdminRiders" component={AdminRidersScreen} />
    <RootStack.Screen name="AdminRiderDetail" component={AdminRiderDetailScreen} />
    <RootStack.Screen name="AdminJourneyDetail" component={AdminJourneyDetailScreen} />
    <RootStack.Screen name="AdminTeams" component={AdminTeamsScreen} />
    <RootStack.Screen name="AdminReport" component={AdminReportScreen} />
    <RootStack.Screen name="AdminAuditLog" component={AdminAuditLogScreen} />
    <RootStack.Group screenOptions={EDITOR_OPTIONS}>
      <RootStack.Screen name="AdminRiderRename" component={AdminRiderRenameScreen} />
      <RootStack.Screen name="AdminJourneyRejection" component={AdminJourneyRejectionScreen} />
      <RootStack.Screen name="AdminTeamRename" component={AdminTeamRenameScreen} />
    </RootStack.Group>
  </>
);
