import { useToast } from '../../context/ToastContext';
import { useAbsenceAlertSetting, useUpdateAbsenceAlertSetting } from '../../hooks/myClasses';
import { Card, SwitchRow } from '../ui';

/** A learner's switch for absence alerts, in the feed and by push alike. */
export const AbsenceAlertSwitch = () => {
  const { data: setting } = useAbsenceAlertSetting();
  const update = useUpdateAbsenceAlertSetting();
  const { showError } = useToast();
  return (
    <Card>
      <SwitchRow
        label="Absence alerts"
        hint="Tell me when a class is missed."
        value={(update.isPending ? update.variables : setting)?.enabled}
        disabled={!setting}
        onChange={(enabled) => update.mutate({ enabled }, { onError: showError })}
      />
    </Card>
  );
};
