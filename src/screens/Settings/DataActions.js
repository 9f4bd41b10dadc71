import ActionList from '../../components/ActionList.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useReportsStore, useSettingsStore } from '../../hooks/useStores.js';
import { formatCount } from '../../utils/format.js';

export default function DataActions({ onKeyRemoved }) {
  const runConfirmedAction = useConfirmedAction();
  const { apiKey, isApiKeyUnreadable, removeApiKey } = useSettingsStore();
  const { status, summaries, deleteAllReports } = useReportsStore();
  const isCountKnown = status === 'ready';
  const reportCount = isCountKnown
    ? formatCount(summaries.length, 'report')
    : 'all reports';

  const confirmKeyRemoval = () =>
    runConfirmedAction({
      confirmation: {
        icon: 'key-remove',
        title: 'Remove your key?',
        message:
          'Your API key will be deleted from this phone. Your reports stay.',
        confirmLabel: 'Remove',
      },
      action: () => removeApiKey().then(onKeyRemoved),
      successMessage: 'Key removed',
      failureMessage: 'The key couldn’t be removed. Try again.',
    });

  const confirmReportsDeletion = () =>
    runConfirmedAction({
      confirmation: {
        title: `Delete ${reportCount}?`,
        message:
          'Every report and its photo will be deleted from this phone. Your key and settings stay. This can’t be undone.',
        confirmLabel: 'Delete',
      },
      action: deleteAllReports,
      successMessage: 'All reports deleted',
      failureMessage: 'Some reports couldn’t be deleted. Try again.',
    });

  const actions = [
    {
      title: 'Remove Key',
      icon: 'key-remove',
      isDestructive: true,
      isDisabled: apiKey === null && !isApiKeyUnreadable,
      onPress: confirmKeyRemoval,
    },
    {
      title: 'Delete All Reports',
      icon: 'trash-can-outline',
      isDestructive: true,
      isDisabled: isCountKnown && summaries.length === 0,
      onPress: confirmReportsDeletion,
    },
  ];
  return <ActionList actions={actions} />;
}
