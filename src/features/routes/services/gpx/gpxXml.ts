import { XMLParser } from 'fast-xml-parser';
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

const xmlParser = new XMLParser({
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
});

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

function parseXml(text: string): XmlElement {
  try {
    // Without validation, a truncated file would parse as a shorter line.
    return xmlParser.parse(text, true) as XmlElement;
  } catch (error) {
    throw new GpxError('malformedXml', 'The file is truncated or is not well-formed XML', error);
  }
}

export function parseGpxElement(bytes: Uint8Array): XmlElement {
  const text = decodeUtf8(bytes).trim();
  const [gpxElement] = text.startsWith('<') ? getChildren(parseXml(text), 'gpx') : [];
  if (!gpxElement) throw new GpxError('notGpx', 'Not a GPX file: the root element is not <gpx>');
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
