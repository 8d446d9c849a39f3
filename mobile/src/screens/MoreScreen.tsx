import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '../components/common/Card';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { useCurrentUser } from '../hooks/useCurrentUser';

export function MoreScreen(): ReactNode {
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  return (
    <Screen title="More" testID="more-screen">
      <Card variant="list">
        <ListRow
          icon="history"
          label="History"
          description="Every ride you’ve saved"
          onPress={() => navigation.navigate('History')}
        />
        <ListRow
          icon="account-group-outline"
          label="Teams"
          description="Ride with friends, family or colleagues"
          onPress={() => navigation.navigate('Teams')}
        />
        <ListRow
          icon="gift-outline"
          label="Prizes"
          description="This month’s draws and past winners"
          onPress={() => navigation.navigate('Prizes')}
        />
        <ListRow
          icon="cog-outline"
          label="Settings"
          description="Profile, units, tracking and your account"
          onPress={() => navigation.navigate('Settings')}
        />
      </Card>
      {role === 'admin' && (
        <Card variant="list">
          <ListRow
            icon="shield-account-outline"
            label="Admin"
            description="Run the challenge, the draws and the guide"
            onPress={() => navigation.navigate('AdminHome')}
          />
        </Card>
      )}
    </Screen>
  );
}
