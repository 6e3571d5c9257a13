import {
  copyStringIntoBuffer,
  PDFCrossRefSection,
  PDFRawStream,
  PDFTrailer,
  PDFTrailerDict,
} from "@cantoo/pdf-lib";
import { sumBy } from "es-toolkit";

function getByteCount(part) {
  return typeof part === "string" ? part.length : part.sizeInBytes();
}

/** Serialises a list of ASCII strings and pdf-lib objects. */
function serializeParts(parts) {
  const bytes = new Uint8Array(sumBy(parts, getByteCount));
  let offset = 0;
  for (const part of parts) {
    offset +=
      typeof part === "string"
        ? copyStringIntoBuffer(part, bytes, offset)
        : part.copyBytesInto(bytes, offset);
  }
  return bytes;
}

/**
 * Writes a pdf-lib document to `outputFile` in steps. `PDFDocument.save` holds every receipt and a
 * copy of the whole output in memory; this writer releases each receipt once it is on disk.
 * Everything that the document embeds must have had its `embed()` awaited before a step.
 */
export function createPdfFileWriter({ context }, outputFile) {
  const objectOffsets = [];
  let writtenByteCount = 0;

  async function writeObjects(indirectObjects) {
    const parts = writtenByteCount === 0 ? [context.header, "\n"] : [];
    writtenByteCount += sumBy(parts, getByteCount);
    for (const [ref, object] of indirectObjects) {
      const objectParts = [
        `${ref.objectNumber} ${ref.generationNumber} obj\n`,
        object,
        "\nendobj\n",
      ];
      objectOffsets.push({ ref, offset: writtenByteCount });
      writtenByteCount += sumBy(objectParts, getByteCount);
      parts.push(...objectParts);
      context.delete(ref);
    }
    if (parts.length > 0) await outputFile.append(serializeParts(parts));
  }

  return {
    /** Writes and releases the images, fonts and page contents so far. Their references stay valid. */
    async writeStreams() {
      await writeObjects(
        context.enumerateIndirectObjects().filter(([, object]) => object instanceof PDFRawStream),
      );
    },

    async endDocument() {
      await writeObjects(context.enumerateIndirectObjects());
      const crossReferences = PDFCrossRefSection.create();
      objectOffsets.sort((first, second) => first.ref.objectNumber - second.ref.objectNumber);
      for (const { ref, offset } of objectOffsets) crossReferences.addEntry(ref, offset);

      const { Root, Info } = context.trailerInfo;
      const trailerDictionary = PDFTrailerDict.of(
        context.obj({ Size: context.largestObjectNumber + 1, Root, Info }),
      );
      const trailer = PDFTrailer.forLastCrossRefSectionOffset(writtenByteCount);
      await outputFile.append(
        serializeParts([crossReferences, trailerDictionary, "\n", trailer, "\n"]),
      );
    },
  };
}
