import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';

const LINKS = [
  { routeName: 'History', icon: 'history' },
  { routeName: 'Teams', icon: 'account-group-outline' },
  { routeName: 'Prizes', icon: 'gift-outline' },
] as const;

export function DashboardLinks(): ReactNode {
  const navigation = useNavigation();
  return (
    <Row canWrap>
      {LINKS.map(({ routeName, icon }) => (
        <Card
          key={routeName}
          onPress={() => navigation.navigate(routeName)}
          style={styles.link}
          testID={`dashboard-${routeName.toLowerCase()}-link`}
        >
          <Icon name={icon} />
          <AppText variant="captionStrong">{routeName}</AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, minWidth: 88, alignItems: 'center', gap: SPACING.xs },
});
