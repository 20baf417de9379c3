import type { Point, Rectangle } from '@nibwire/protocol';

/** The address of a Core Foundation object. */
export type Reference = bigint;

/** The JavaScript value of each C type. The sizes are the same on Intel and Apple silicon. */
interface NativeValues {
  void: void;
  bool: boolean;
  uint8: number;
  uint16: number;
  int32: number;
  uint32: number;
  int64: number;
  uint64: number;
  float: number;
  double: number;
  str: string;
  str16: string;
  ref: Reference;
  nullableRef: Reference | null;
  /** A pointer to the caller's memory: an array, or an output parameter. */
  buffer: NodeJS.TypedArray;
  CGPoint: Point;
  CGRect: Rectangle;
}

export type NativeType = keyof NativeValues;
export type Signature = readonly [result: NativeType, parameters: readonly NativeType[]];

type NativeArguments<Types extends readonly NativeType[]> = {
  [Index in keyof Types]: NativeValues[Types[Index]];
};

export type NativeFunctions<Signatures extends Record<string, Signature>> = {
  [Name in keyof Signatures]: (
    ...values: NativeArguments<Signatures[Name][1]>
  ) => NativeValues[Signatures[Name][0]];
};
