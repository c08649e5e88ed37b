type GpxErrorCode =
  | 'fileTooLarge'
  | 'unsupportedEncoding'
  | 'notGpx'
  | 'malformedXml'
  | 'invalidCoordinates'
  | 'noLine';

export class GpxError extends Error {
  readonly code: GpxErrorCode;

  constructor(code: GpxErrorCode, message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'GpxError';
    this.code = code;
  }
}
