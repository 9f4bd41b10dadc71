import { useConfirmationStore } from '../hooks/useStores.js';
import Button from './Button.js';
import Dialog from './Dialog.js';
import EqualRow from './EqualRow.js';
import FullScreenModal from './FullScreenModal.js';

/** Shows the confirmation store's pending question. */
export default function ConfirmDialog() {
  const { confirmation, answerConfirmation } = useConfirmationStore();
  if (confirmation === null) {
    return null;
  }
  const { icon = 'trash-can-outline', title, message } = confirmation;
  const cancel = () => answerConfirmation(false);

  return (
    <FullScreenModal onDismiss={cancel}>
      <Dialog
        icon={icon}
        tone="danger"
        title={title}
        message={message}
        onDismiss={cancel}
      >
        <EqualRow>
          <Button title="Cancel" variant="secondary" onPress={cancel} />
          <Button
            title={confirmation.confirmLabel}
            variant="danger"
            onPress={() => answerConfirmation(true)}
          />
        </EqualRow>
      </Dialog>
    </FullScreenModal>
  );
}
