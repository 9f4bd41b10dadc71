import { writeFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, saveDocuments } from '@react-native-documents/picker';
import { ignoreError } from '../../utils/promises.js';
import { fileSystem } from './fileSystem.js';
import { PDF_DIRECTORY_PATH } from './temporaryFiles.js';

/**
 * Resolves to 'saved' or 'cancelled'; rejects when a write fails. `fileName`
 * must be a valid file name: no slash, and at most 255 bytes.
 */
async function savePdf({ fileName, base64 }) {
  // The iOS dialog ignores the fileName option and uses the source file's name.
  const sourcePath = `${PDF_DIRECTORY_PATH}/${fileName}`;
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
    await fileSystem.deleteFile(PDF_DIRECTORY_PATH).catch(ignoreError);
  }
}

export const documentSaver = { savePdf };
