import { saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { documentSaver } from '../../../src/services/device/documentSaver.js';
import { files, unlink, writeFile } from './support/fileLibraryMock.js';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fileLibraryMock.js'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  saveDocuments: jest.fn(),
}));

const PDF = { fileName: '12 Peña St #4 100%.pdf', base64: 'JVBERi0=' };
const SAVED_RESULT = { uri: 'content://saved', name: 'Plan.pdf', error: null };

function getSourcePath({ sourceUris }) {
  return decodeURIComponent(sourceUris[0].replace(/^file:\/\/|[?#].*/g, ''));
}

function getSuggestedName() {
  const [options] = saveDocuments.mock.lastCall;
  return Platform.OS === 'ios'
    ? getSourcePath(options).split('/').pop()
    : options.fileName;
}

beforeEach(() => {
  files.clear();
  saveDocuments.mockReset().mockResolvedValue([SAVED_RESULT]);
});

test('resolves to saved when the dialog writes the file', async () => {
  expect(await documentSaver.savePdf(PDF)).toBe('saved');
});

test('passes the URI of a file that holds the PDF', async () => {
  let sourceContent;
  saveDocuments.mockImplementation(async options => {
    sourceContent = files.get(getSourcePath(options));
    return [SAVED_RESULT];
  });
  await documentSaver.savePdf(PDF);
  expect(sourceContent).toBe(PDF.base64);
});

test('requests a copy with the PDF MIME type', async () => {
  await documentSaver.savePdf(PDF);
  expect(saveDocuments).toHaveBeenCalledWith(
    expect.objectContaining({ mimeType: 'application/pdf', copy: true }),
  );
});

test('suggests a name with spaces, %, # and non-ASCII letters', async () => {
  await documentSaver.savePdf(PDF);
  expect(getSuggestedName()).toBe(PDF.fileName);
});

test('resolves to cancelled when the dialog is dismissed', async () => {
  saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await documentSaver.savePdf(PDF)).toBe('cancelled');
});

test('rejects when the result has an error', async () => {
  saveDocuments.mockResolvedValue([{ ...SAVED_RESULT, error: 'No data' }]);
  await expect(documentSaver.savePdf(PDF)).rejects.toThrow('No data');
});

test('rejects without a dialog when the temporary write fails', async () => {
  writeFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(documentSaver.savePdf(PDF)).rejects.toThrow('ENOSPC');
  expect(saveDocuments).not.toHaveBeenCalled();
});

test.each([
  ['a save', () => Promise.resolve([SAVED_RESULT])],
  ['a cancellation', () => Promise.reject({ code: 'OPERATION_CANCELED' })],
  ['a failure', () => Promise.reject(new Error('ENOSPC'))],
])('deletes the temporary file after %s', async (_outcome, implementation) => {
  saveDocuments.mockImplementation(implementation);
  await Promise.allSettled([documentSaver.savePdf(PDF)]);
  expect(files.size).toBe(0);
});

test('resolves to saved when only the clean-up fails', async () => {
  unlink.mockRejectedValueOnce(new Error('EACCES'));
  expect(await documentSaver.savePdf(PDF)).toBe('saved');
});
