import { PbfWriter } from 'pbf';
import { notoGlyphFallback } from 'smp-noto-glyphs';

export const REGULAR_FONT_STACK = 'Noto Sans Regular';
export const MEDIUM_FONT_STACK = 'Noto Sans Medium';

/**
 * Latin, Greek, Cyrillic, punctuation and letterlike symbols. An offline pack downloads every
 * range of every font stack, and the other scripts would add about 4 MB a stack.
 */
const POPULATED_RANGES = new Set([
  '0-255',
  '256-511',
  '512-767',
  '768-1023',
  '1024-1279',
  '7680-7935',
  '8192-8447',
  '8448-8703',
]);

// Field numbers of MapLibre's glyphs.proto.
const STACKS_FIELD = 1;
const STACK_NAME_FIELD = 1;
const STACK_RANGE_FIELD = 2;

/**
 * Returns the uncompressed glyph PBF of a range such as `256-511`. A range without glyphs is an
 * empty set, not an error, so that offline packs complete.
 */
export async function readGlyphRange(fontStack: string, range: string): Promise<Buffer> {
  if (!POPULATED_RANGES.has(range)) return encodeEmptyGlyphRange(fontStack, range);
  return Buffer.from(await notoGlyphFallback(fontStack, range).arrayBuffer());
}

function encodeEmptyGlyphRange(fontStack: string, range: string): Buffer {
  const writer = new PbfWriter();
  writer.writeMessage(STACKS_FIELD, writeStack, { fontStack, range });
  return Buffer.from(writer.finish());
}

function writeStack(stack: { fontStack: string; range: string }, writer: PbfWriter): void {
  writer.writeStringField(STACK_NAME_FIELD, stack.fontStack);
  writer.writeStringField(STACK_RANGE_FIELD, stack.range);
}
