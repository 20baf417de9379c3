import type { Rectangle } from '@nibwire/protocol';

import type { CapturedImage } from '../../types';
import { checkResult } from '../bindings/com';
import {
  CreateDXGIFactory1,
  DXGI_ERROR_NOT_FOUND,
  IDXGIAdapter,
  IDXGIFactory1,
  IID_IDXGIFactory1,
} from '../bindings/dxgi';
import type { Output, Pointer } from '../bindings/windef';
import { ComReferences } from './ComReferences';
import { OutputDuplication } from './OutputDuplication';

/** Duplicates every display of every graphics adapter. */
export class DesktopDuplication {
  private readonly factory: Pointer;
  private readonly outputs: OutputDuplication[];

  /**
   * Returns null unless every display can be duplicated. Windows refuses on the secure desktop,
   * with some hybrid graphics, and while four other processes duplicate the desktop.
   */
  static open(): DesktopDuplication | null {
    const references = new ComReferences();
    try {
      return new DesktopDuplication(references);
    } catch {
      references.releaseAll();
      return null;
    }
  }

  private constructor(private readonly references: ComReferences) {
    this.factory = references.createObject('CreateDXGIFactory1', (factory) =>
      CreateDXGIFactory1(IID_IDXGIFactory1, factory),
    );
    this.outputs = this.listChildren(this.factory, IDXGIFactory1.EnumAdapters1).flatMap((adapter) =>
      this.listChildren(adapter, IDXGIAdapter.EnumOutputs).map(
        (output) => new OutputDuplication(references, adapter, output),
      ),
    );
    if (this.outputs.length === 0) throw new Error('DXGI lists no output');
  }

  /** Throws once access is lost: after a desktop switch, a mode change or a new display. */
  readChanges(): Rectangle[] {
    if (!IDXGIFactory1.IsCurrent(this.factory)) throw new Error('the DXGI factory is out of date');
    return this.outputs.flatMap((output) => output.readChanges());
  }

  /** Returns null when no single output can supply `region`. */
  captureRegion(region: Rectangle): CapturedImage | null {
    for (const output of this.outputs) {
      const image = output.captureRegion(region);
      if (image) return image;
    }
    return null;
  }

  close(): void {
    this.references.releaseAll();
  }

  private listChildren(
    parent: Pointer,
    getChild: (parent: Pointer, index: number, child: Output<Pointer>) => number,
  ): Pointer[] {
    const children: Pointer[] = [];
    for (;;) {
      const child: Output<Pointer> = [0n];
      const result = getChild(parent, children.length, child);
      if (result === DXGI_ERROR_NOT_FOUND) return children;
      checkResult('DXGI enumeration', result);
      children.push(this.references.adoptObject(child[0]));
    }
  }
}
