// unpdf loads PDF.js with import(), which Jest supports only behind a Node flag.
const requireWithNode = process
  .getBuiltinModule('node:module')
  .createRequire(__filename);
const { getDocumentProxy, getResolvedPDFJS } = requireWithNode('unpdf');

const ASCENT_EM = 0.9;
const DESCENT_EM = 0.22;

async function readTextRuns(page, pageHeight) {
  const { items } = await page.getTextContent({ disableNormalization: true });
  return items
    .filter(item => item.str.trim() !== '')
    .map(({ str, width, height, transform: [, , , , x, baselineY] }) => ({
      text: str,
      left: x,
      right: x + width,
      top: pageHeight - baselineY - height * ASCENT_EM,
      bottom: pageHeight - baselineY + height * DESCENT_EM,
    }));
}

/** Returns the drawn width over the drawn height of each image. */
async function readImageAspectRatios(page) {
  const { OPS } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await page.getOperatorList();
  return [...fnArray].flatMap((operator, index) => {
    if (operator !== OPS.paintImageXObject) {
      return [];
    }
    const transformIndex = fnArray.lastIndexOf(OPS.transform, index);
    const [width, , , height] = argsArray[transformIndex];
    return [width / height];
  });
}

async function readLinkedPageNumbers(pdf, page) {
  const links = await page.getAnnotations();
  return Promise.all(
    [...links].map(async link => (await pdf.getPageIndex(link.dest[0])) + 1),
  );
}

async function readPage(pdf, pageNumber) {
  const page = await pdf.getPage(pageNumber);
  const [, , width, height] = page.view;
  const textRuns = await readTextRuns(page, height);
  return {
    width,
    height,
    textRuns,
    text: textRuns.map(run => run.text).join(' '),
    readImageAspectRatios: () => readImageAspectRatios(page),
    readLinkedPageNumbers: () => readLinkedPageNumbers(pdf, page),
  };
}

/** On load, PDF.js logs advice about its legacy build, which does not apply to unpdf's copy. */
async function loadPdfJsSilently() {
  const logSpy = jest
    .spyOn(requireWithNode('node:console'), 'log')
    .mockImplementation(() => {});
  await getResolvedPDFJS();
  logSpy.mockRestore();
}

/** Parses a PDF with PDF.js. Positions are in points from the top left. */
export async function readPdf(base64) {
  await loadPdfJsSilently();
  const bytes = Buffer.from(base64, 'base64');
  const pdf = await getDocumentProxy(new Uint8Array(bytes), {
    stopAtErrors: true,
    verbosity: 0,
  });
  const pages = await Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) =>
      readPage(pdf, index + 1),
    ),
  );
  return {
    pages,
    text: pages.map(page => page.text).join(' '),
    metadata: (await pdf.getMetadata()).info,
    byteLength: bytes.length,
    embeddedImageCount: bytes.toString('latin1').split('/DCTDecode').length - 1,
  };
}
