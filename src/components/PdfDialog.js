import { usePdfStore } from '../hooks/useStores.js';
import { formatCount } from '../utils/format.js';
import Button from './Button.js';
import Dialog from './Dialog.js';
import ProgressBar from './ProgressBar.js';

const MAX_LISTED_CHARACTER_COUNT = 12;

function describeOmissions({ unsupportedCharacters, skippedRoomCount }) {
  const sentences = [];
  if (unsupportedCharacters.length > 0) {
    const listed = unsupportedCharacters.slice(0, MAX_LISTED_CHARACTER_COUNT);
    const suffix = listed.length < unsupportedCharacters.length ? ' …' : '';
    sentences.push(
      `The PDF’s font doesn’t have these characters, so □ prints instead: ${listed.join(' ')}${suffix}`,
    );
  }
  if (skippedRoomCount > 0) {
    sentences.push(
      `The plan and its totals leave out ${formatCount(skippedRoomCount, 'room')} that couldn’t be opened.`,
    );
  }
  return sentences.join('\n\n');
}

/** Shows the PDF export while its state is not idle. */
export default function PdfDialog() {
  const pdf = usePdfStore();
  const cancelButton = (
    <Button
      title="Cancel"
      variant="secondary"
      isDisabled={pdf.state === 'saving'}
      onPress={pdf.dismissPdf}
    />
  );

  if (pdf.state === 'failed') {
    return (
      <Dialog
        icon="file-alert-outline"
        tone="danger"
        title="The PDF couldn’t be saved"
        message="Check that your phone has free space, or choose another location."
        onDismiss={pdf.dismissPdf}
      >
        <Button
          title="Retry"
          icon="refresh"
          onPress={() => pdf.exportPdf(pdf.request)}
        />
        {cancelButton}
      </Dialog>
    );
  }

  if (pdf.state === 'confirming') {
    return (
      <Dialog
        icon="alert-outline"
        tone="warning"
        title="Some of this won’t print"
        message={describeOmissions(pdf.pdfFile)}
        onDismiss={pdf.dismissPdf}
      >
        <Button title="Save anyway" onPress={pdf.savePdfFile} />
        {cancelButton}
      </Dialog>
    );
  }

  const roomCount = pdf.request.reportIds.length;
  const roomNumber = Math.min(pdf.completedRoomCount + 1, roomCount);
  return (
    <Dialog
      icon="file-pdf-box"
      title="Building your PDF"
      message={
        pdf.state === 'saving'
          ? 'Choose where to save it.'
          : `Room ${roomNumber} of ${roomCount}`
      }
      onDismiss={pdf.dismissPdf}
    >
      <ProgressBar
        label="PDF progress"
        value={pdf.completedRoomCount}
        maxValue={roomCount}
      />
      {cancelButton}
    </Dialog>
  );
}
