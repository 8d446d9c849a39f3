import { addMonths, getMonth } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { DueTaskList } from '../../components/admin/DueTaskList';
import { MonthRow } from '../../components/admin/MonthRow';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { useNow } from '../../hooks/useNow';
import { useServerData } from '../../hooks/useServerData';
import { useListAdminMonthsQuery } from '../../store/endpoints/adminMonthsApi';
import type { ScreenProps } from '../routes';

const LINKS = [
  {
    routeName: 'AdminRiders',
    icon: 'account-search-outline',
    label: 'Riders',
    description: 'Check rides and change names',
  },
  {
    routeName: 'AdminTeams',
    icon: 'account-group-outline',
    label: 'Teams',
    description: 'Change a team’s name',
  },
  {
    routeName: 'AdminGuide',
    icon: 'book-edit-outline',
    label: 'Guide',
    description: 'Edit route info, wildlife and history',
  },
  {
    routeName: 'AdminReport',
    icon: 'file-chart-outline',
    label: 'Funder report',
    description: 'Figures for every month',
  },
  {
    routeName: 'AdminAuditLog',
    icon: 'clipboard-text-clock-outline',
    label: 'Audit log',
    description: 'Who changed what, and when',
  },
] as const;

export function AdminHomeScreen({ navigation }: ScreenProps<'AdminHome'>): ReactNode {
  const query = useServerData(useListAdminMonthsQuery());
  const currentMonth = getMonth(useNow());
  const adjacentMonths = [-1, 0, 1].map((offset) => addMonths(currentMonth, offset));
  return (
    <Screen
      title="Admin"
      dismissButton="back"
      onRefresh={query.refreshData}
      testID="admin-home-screen"
    >
      <QueryView query={query}>
        {({ months, dueTasks }) => (
          <>
            <Section title="To do">
              <DueTaskList tasks={dueTasks} />
            </Section>
            <Section title="Months">
              <Card variant="list">
                {months
                  .filter(({ month }) => adjacentMonths.includes(month))
                  .map((adminMonth) => (
                    <MonthRow
                      key={adminMonth.month}
                      adminMonth={adminMonth}
                      currentMonth={currentMonth}
                    />
                  ))}
                <ListRow
                  icon="calendar-multiple"
                  label="All months"
                  description="Look back or plan ahead"
                  onPress={() => navigation.navigate('AdminMonthList')}
                />
              </Card>
            </Section>
            <Section title="Manage">
              <Card variant="list">
                {LINKS.map(({ routeName, ...rowProps }) => (
                  <ListRow
                    key={routeName}
                    {...rowProps}
                    onPress={() => navigation.navigate(routeName)}
                  />
                ))}
              </Card>
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
