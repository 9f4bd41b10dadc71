/**
 * The rejection value of ReportClient. It has no cause and no provider text,
 * because an axios error holds the API key and the photo.
 */
export class ReportError extends Error {
  constructor(errorKind) {
    super(`Report request failed with errorKind "${errorKind}"`);
    this.name = 'ReportError';
    this.errorKind = errorKind;
  }
}
