import BackButton from '../../components/BackButton.js';
import Button from '../../components/Button.js';
import ErrorCard from '../../components/ErrorCard.js';
import LoadingState from '../../components/LoadingState.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import TryAgainButton from '../../components/TryAgainButton.js';
import { ROUTES } from '../../constants/routes.js';
import { useDeleteReport } from '../../hooks/useDeleteReport.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { useGoBack } from '../../hooks/useOriginNavigation.js';
import ReportView from './ReportView.js';
import { useStoredReport } from './useStoredReport.js';

export default function ReportScreen({ navigation, route }) {
  const { reportId, initialPosition } = route.params;
  const { report, errorKind, reloadReport } = useStoredReport(reportId);
  const confirmAndDelete = useDeleteReport();
  const goBack = useGoBack();
  useHardwareBack(goBack);

  async function handleDelete() {
    if (await confirmAndDelete(report ?? { id: reportId, isDamaged: true })) {
      navigation.navigate(ROUTES.history);
    }
  }

  if (report) {
    return (
      <ReportView
        report={report}
        initialPosition={initialPosition}
        onBack={goBack}
        onDelete={handleDelete}
      />
    );
  }
  if (!errorKind) {
    return <LoadingState label="Opening report" />;
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Staging report"
          subtitle="Saved on this phone only."
          leading={<BackButton onPress={goBack} />}
        />
      }
    >
      <ErrorCard errorKind={errorKind}>
        {errorKind === 'damagedReport' ? (
          <Button
            title="Delete report"
            variant="danger"
            onPress={handleDelete}
          />
        ) : (
          <TryAgainButton onPress={reloadReport} />
        )}
      </ErrorCard>
    </Screen>
  );
}
