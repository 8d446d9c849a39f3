import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

export function ProfileCard(): ReactNode {
  const navigation = useNavigation();
  const { displayName, weightKg, email } = useCurrentUser();
  return (
    <Card variant="list">
      <ListRow label="Display name" description={displayName ?? ''} />
      <ListRow label="Weight" description={weightKg === null ? 'Not set' : `${weightKg}\u00A0kg`} />
      <ListRow label="Contact e-mail" description={email} />
      <ListRow
        icon="pencil-outline"
        label="Edit profile"
        onPress={() => navigation.navigate('ProfileEditor')}
      />
    </Card>
  );
}
