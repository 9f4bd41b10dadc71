import BackButton from '../../components/BackButton.js';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import EqualRow from '../../components/EqualRow.js';
import PdfDialog from '../../components/PdfDialog.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { LISTING_TYPE_LABELS } from '../../constants/options.js';
import { ROUTES } from '../../constants/routes.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { useGoBack } from '../../hooks/useOriginNavigation.js';
import {
  useFormStore,
  usePdfStore,
  useReportsStore,
} from '../../hooks/useStores.js';
import { formatCount, joinDetails } from '../../utils/format.js';
import { findProperty, rankRooms } from '../../utils/properties.js';
import RoomList from './RoomList.js';

export default function PropertyScreen({ navigation, route }) {
  const { propertyName } = route.params;
  const { properties, findReadableReport } = useReportsStore();
  const fillForNewRoom = useFormStore(state => state.fillForNewRoom);
  const exportPdf = usePdfStore(pdf => pdf.exportPdf);
  const isExportingPdf = usePdfStore(pdf => pdf.state !== 'idle');
  const goBack = useGoBack();
  useHardwareBack(goBack);

  // Both are empty once the last report has been deleted.
  const { reports = [], rooms = [] } =
    findProperty(properties, propertyName) ?? {};
  const rankedRooms = rankRooms(rooms);
  const hasRooms = rooms.length > 0;

  async function addRoom() {
    // A summary has no price bracket, so the newest record is read.
    const newestReport = await findReadableReport(reports.map(({ id }) => id));
    fillForNewRoom({
      propertyName,
      listingType: newestReport?.listingType ?? null,
      priceBracket: newestReport?.priceBracket ?? null,
    });
    navigation.navigate(ROUTES.newReport);
  }

  const savePdf = () =>
    exportPdf({
      reportIds: rankedRooms.map(({ id }) => id),
      propertyName,
      createdAt: new Date().toISOString(),
      hasSummaryPage: true,
    });

  const header = (
    <ScreenHeader
      title={propertyName}
      subtitle={joinDetails(
        formatCount(rooms.length, 'room'),
        LISTING_TYPE_LABELS[reports[0]?.listingType],
      )}
      leading={<BackButton onPress={goBack} />}
    />
  );
  const footer = hasRooms && (
    <EqualRow>
      <Button
        title="Add room"
        icon="plus"
        variant="secondary"
        onPress={addRoom}
      />
      <Button title="Save PDF" icon="file-pdf-box" onPress={savePdf} />
    </EqualRow>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      overlay={isExportingPdf && <PdfDialog />}
    >
      {hasRooms ? (
        <RoomList
          rankedRooms={rankedRooms}
          supersededCount={reports.length - rooms.length}
        />
      ) : (
        <EmptyState
          icon="home-outline"
          heading="No rooms left"
          text="Add a room to start a new plan for this property."
        >
          <Button title="Add room" icon="plus" onPress={addRoom} />
        </EmptyState>
      )}
    </Screen>
  );
}
