import koffi from 'koffi';

import {
  GetFileVersionInfoSizeW,
  GetFileVersionInfoW,
  VerQueryValueW,
} from '../bindings/versionInfo';
import type { Output, Pointer } from '../bindings/windef';

/** Returns the FileDescription of an executable's version resource, in its first language. */
export function readFileDescription(executablePath: string): string | undefined {
  const block = Buffer.alloc(GetFileVersionInfoSizeW(executablePath, null));
  if (block.length === 0 || !GetFileVersionInfoW(executablePath, 0, block.length, block)) {
    return undefined;
  }
  const translation = findValue(block, '\\VarFileInfo\\Translation');
  if (!translation) return undefined;
  const languageId = formatWord(translation.readUInt16LE(0));
  const codePage = formatWord(translation.readUInt16LE(2));
  const description = findValue(
    block,
    `\\StringFileInfo\\${languageId}${codePage}\\FileDescription`,
  );
  return description?.toString('utf16le').split('\0')[0];
}

/** Returns the part of `block` that starts with the value. */
function findValue(block: Buffer, subBlock: string): Buffer | undefined {
  const value: Output<Pointer> = [0n];
  const length: Output<number> = [0];
  if (!VerQueryValueW(block, subBlock, value, length) || length[0] === 0) return undefined;
  return block.subarray(Number(value[0] - koffi.address(block)));
}

function formatWord(word: number): string {
  return word.toString(16).padStart(4, '0');
}
