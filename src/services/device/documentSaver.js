import { writeFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { fileSystem } from './fileSystem.js';
import { PDF_DIRECTORY_PATH } from './temporaryFiles.js';

// The iOS dialog takes its name from the source file. Android's takes the
// fileName option, and its file system limits a name to 255 bytes.
function getSourcePath(fileName) {
  const sourceName =
    Platform.OS === 'ios' ? fileName.replace(/\//g, '-') : 'source.pdf';
  return `${PDF_DIRECTORY_PATH}/${sourceName}`;
}

/** Resolves to 'saved' or 'cancelled'; rejects when a write fails. */
async function savePdf({ fileName, base64 }) {
  const sourcePath = getSourcePath(fileName);
  try {
    await fileSystem.createPrivateDirectory(PDF_DIRECTORY_PATH);
    await writeFile(sourcePath, base64, 'base64');
    const [result] = await saveDocuments({
      sourceUris: [fileSystem.getFileUri(sourcePath)],
      fileName,
      mimeType: 'application/pdf',
      copy: true,
    });
    if (result.error) {
      throw new Error(`saveDocuments failed: ${result.error}`);
    }
    return 'saved';
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return 'cancelled';
    }
    throw error;
  } finally {
    // A failed deletion must not change the result; the next launch retries it.
    await fileSystem.deleteFile(PDF_DIRECTORY_PATH).catch(() => {});
  }
}

export const documentSaver = { savePdf };
