import { gunzipSync } from 'node:zlib';

/** Coordinates and widths are in points, which are desktop pixels at Xournal++'s initial zoom. */
export function parseXournalDocument(file: Buffer) {
  const xml = gunzipSync(file).toString();
  return {
    strokes: Array.from(xml.matchAll(/<stroke [^>]*width="(.*?)"[^>]*>(.*?)</gs), parseStroke),
    texts: Array.from(
      xml.matchAll(/<text [^>]* x="(.*?)" y="(.*?)"[^>]*>(.*?)</gs),
      ([, x, y, text]) => ({ x: Number(x), y: Number(y), text }),
    ),
  };
}

function parseStroke([, widthList, coordinateList]: string[]) {
  return {
    // The first value is the tool's nominal width; one value for each segment follows.
    widths: widthList.split(' ').slice(1).map(Number),
    points: Array.from(coordinateList.matchAll(/(\S+) (\S+)/g), ([, x, y]) => ({
      x: Number(x),
      y: Number(y),
    })),
  };
}
