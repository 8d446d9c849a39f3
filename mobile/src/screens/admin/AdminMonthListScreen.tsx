import { getMonth } from '@goodspoke/core';
import { type ReactNode, useState } from 'react';
import { MonthPicker } from '../../components/admin/MonthPicker';
import { MonthRow } from '../../components/admin/MonthRow';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { useNow } from '../../hooks/useNow';
import { useServerData } from '../../hooks/useServerData';
import { useListAdminMonthsQuery } from '../../store/endpoints/adminMonthsApi';
import type { ScreenProps } from '../routes';

export function AdminMonthListScreen({ navigation }: ScreenProps<'AdminMonthList'>): ReactNode {
  const query = useServerData(useListAdminMonthsQuery());
  const currentMonth = getMonth(useNow());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Screen
      title="All months"
      dismissButton="back"
      onRefresh={query.refreshData}
      footer={
        <Button
          icon="calendar-plus"
          label="Plan another month"
          onPress={() => setIsPickerOpen(true)}
        />
      }
      testID="admin-month-list-screen"
    >
      <QueryView query={query}>
        {({ months }) => (
          <Card variant="list">
            {months.map((adminMonth) => (
              <MonthRow
                key={adminMonth.month}
                adminMonth={adminMonth}
                currentMonth={currentMonth}
              />
            ))}
          </Card>
        )}
      </QueryView>
      {isPickerOpen && (
        <MonthPicker
          minMonth={currentMonth}
          onSelect={(month) => navigation.navigate('AdminMonth', { month })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
