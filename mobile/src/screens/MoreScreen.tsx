import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '../components/common/Card';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';

export function MoreScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title="More" testID="more-screen">
      <Card variant="list">
        <ListRow
          icon="history"
          label="History"
          description="Every ride you’ve saved"
          onPress={() => navigation.navigate('History')}
        />
      </Card>
    </Screen>
  );
}
