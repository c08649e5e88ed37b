import { XMLParser, type X2jOptions } from 'fast-xml-parser';
import { GpxError } from './GpxError';

/** Child elements by name, attributes by `@name` and the text as `#text`. */
export interface XmlElement {
  [name: string]: XmlElement[] | string | undefined;
}

const PREDEFINED_ENTITIES: Record<string, string> = {
  amp: '&',
  apos: "'",
  gt: '>',
  lt: '<',
  quot: '"',
};
const MAX_CODE_POINT = 0x10ffff;

function decodeCharacterReferences(text: string): string {
  return text.replace(/&(amp|apos|gt|lt|quot|#\d+|#x[\da-fA-F]+);/g, (reference, name: string) => {
    // Number reads "0x142" as hexadecimal and "0322" as decimal.
    const codePoint = Number(name.replace('#', '0'));
    if (codePoint > 0 && codePoint <= MAX_CODE_POINT) return String.fromCodePoint(codePoint);
    return PREDEFINED_ENTITIES[name] ?? reference;
  });
}

const PARSER_OPTIONS: X2jOptions = {
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  removeNSPrefix: true,
  parseTagValue: false,
  alwaysCreateTextNode: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  jPath: false,
  // Entities that a DTD declares are discarded, so a small file cannot expand into a large one.
  entityDecoder: {
    decode: decodeCharacterReferences,
    addInputEntities: () => undefined,
    setExternalEntities: () => undefined,
    setXmlVersion: () => undefined,
    reset: () => undefined,
  },
};

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new GpxError(
      'unsupportedEncoding',
      'Unsupported encoding: save the file as UTF-8',
      error,
    );
  }
}

/**
 * The parser accepts unbalanced tags, so a truncated file would read as a shorter line. They move
 * the appended <end/> out of <document>; the library's validator would double the parsing time.
 */
function parseXml(text: string, stopNodes: string[]): XmlElement {
  try {
    const parser = new XMLParser({ ...PARSER_OPTIONS, stopNodes });
    const root = parser.parse(`<document>${text}<end/></document>`) as XmlElement;
    const [document] = getChildren(root, 'document');
    if (!document?.end) throw new Error('Opening and closing tags are unbalanced');
    return document;
  } catch (error) {
    throw new GpxError('malformedXml', 'The file is truncated or is not well-formed XML', error);
  }
}

/** The content of elements named in `skippedNames` is not parsed. Their attributes are. */
export function parseGpxElement(bytes: Uint8Array, skippedNames: string[]): XmlElement {
  const text = decodeUtf8(bytes).trim();
  const stopNodes = skippedNames.map((name) => `..${name}`);
  const [gpxElement, secondGpxElement] = text.startsWith('<')
    ? getChildren(parseXml(text, stopNodes), 'gpx')
    : [];
  if (!gpxElement) throw new GpxError('notGpx', 'Not a GPX file: the root element is not <gpx>');
  if (secondGpxElement) throw new GpxError('malformedXml', 'The file has several <gpx> elements');
  return gpxElement;
}

export function getChildren(element: XmlElement, name: string): XmlElement[] {
  const children = element[name];
  return Array.isArray(children) ? children : [];
}

/** Empty when the attribute is missing. */
export function getAttribute(element: XmlElement, name: string): string {
  return String(element[`@${name}`] ?? '');
}

/** Empty when the child is missing. */
export function getChildText(element: XmlElement, name: string): string {
  return String(getChildren(element, name)[0]?.['#text'] ?? '');
}
