import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import ActionList from '../../components/ActionList.js';
import layout from '../../components/layout.js';
import Overlay from '../../components/Overlay.js';
import { ROUTES } from '../../constants/routes.js';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useOpenScreen } from '../../hooks/useOriginNavigation.js';
import {
  useConfirmationStore,
  useFormStore,
  usePdfStore,
} from '../../hooks/useStores.js';

const REPLACE_NOTES_CONFIRMATION = {
  icon: 'note-edit-outline',
  title: 'Replace your notes?',
  message:
    'The notes you typed on the New tab haven’t been used in a report yet. Running this room again replaces them.',
  confirmLabel: 'Replace',
};

export default function ReportMenu({ report, top, onDelete, onClose }) {
  const navigation = useNavigation();
  const openScreen = useOpenScreen();
  const exportPdf = usePdfStore(pdf => pdf.exportPdf);
  const { notes, fillForRerun } = useFormStore();
  const { requestConfirmation } = useConfirmationStore();
  const { id, propertyName = '', createdAt } = report;

  async function runAgain() {
    const wouldLoseNotes = notes.trim() !== '' && notes.trim() !== report.notes;
    if (
      !wouldLoseNotes ||
      (await requestConfirmation(REPLACE_NOTES_CONFIRMATION))
    ) {
      await fillForRerun(report);
      navigation.navigate(ROUTES.newReport);
    }
  }

  const actions = [
    {
      title: 'Save PDF',
      icon: 'file-pdf-box',
      run: () =>
        exportPdf({
          reportIds: [id],
          propertyName,
          createdAt,
          hasSummaryPage: false,
        }),
    },
    { title: 'Run again', icon: 'refresh', run: runAgain },
    propertyName && {
      title: 'View property',
      icon: 'home-outline',
      run: () => openScreen(ROUTES.property, { propertyName }),
    },
    {
      title: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      run: onDelete,
    },
  ].filter(Boolean);

  return (
    <Overlay onDismiss={onClose}>
      <View style={[layout.column, styles.anchor, { marginTop: top }]}>
        <ActionList
          actions={actions.map(({ run, ...action }) => ({
            ...action,
            onPress() {
              onClose();
              run();
            },
          }))}
          isFloating
          style={styles.menu}
        />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  anchor: {
    alignItems: 'flex-end',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  menu: { minWidth: SIZES.menuWidth },
});
