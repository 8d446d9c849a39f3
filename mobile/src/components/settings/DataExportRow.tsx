import { type ReactNode, useState } from 'react';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRequestDataExportMutation } from '../../store/endpoints/profileApi';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ListRow } from '../common/ListRow';

export function DataExportRow(): ReactNode {
  const { authSubject } = useCurrentUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const [requestDataExport, { isSuccess }] = useRequestDataExportMutation();
  return (
    <>
      <ListRow
        icon={isSuccess ? 'check-circle' : 'email-outline'}
        label="E-mail me my data"
        description={
          isSuccess ? `On its way to ${authSubject}` : 'A copy of everything we hold about you'
        }
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="E-mail your data?"
          message={`We’ll send a file with your profile, uploaded rides, teams, draw entries and prizes to ${authSubject}.`}
          confirmLabel="Send e-mail"
          onConfirm={() => requestDataExport().unwrap()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
