import { spawnSync } from 'node:child_process';

import { expect, test } from '@playwright/test';
import type { TypeObject } from 'koffi';

import * as kernelInterface from '../../../desktop/src/platform/linux/uinput/kernelInterface';

const { STRUCTURES, ...constantGroups } = kernelInterface;

/** Compiles each condition as a static assertion against the kernel's headers. */
function compileAssertions(conditions: string[]) {
  const input = [
    '#include <stddef.h>',
    '#include <linux/uinput.h>',
    ...conditions.map((condition) => `_Static_assert(${condition}, "${condition}");`),
  ].join('\n');
  return spawnSync('gcc', ['-fsyntax-only', '-x', 'c', '-'], { input, encoding: 'utf8' });
}

function listMembers(type: TypeObject): { path: string; offset: number; size: number }[] {
  return Object.values(type.members ?? {}).flatMap(({ name, offset, type: memberType }) => [
    { path: name, offset, size: memberType.size },
    ...listMembers(memberType).map((inner) => ({
      ...inner,
      path: `${name}.${inner.path}`,
      offset: offset + inner.offset,
    })),
  ]);
}

for (const [groupName, constants] of Object.entries(constantGroups)) {
  test(`${groupName} have the kernel's values`, () => {
    const conditions = Object.entries(constants).map(([name, value]) => `${name} == ${value}`);
    expect(compileAssertions(conditions)).toMatchObject({ status: 0, stderr: '' });
  });
}

for (const [name, type] of Object.entries(STRUCTURES)) {
  test(`struct ${name} has the kernel's layout`, () => {
    const conditions = listMembers(type).flatMap(({ path, offset, size }) => [
      `offsetof(struct ${name}, ${path}) == ${offset}`,
      `sizeof(((struct ${name} *) 0)->${path}) == ${size}`,
    ]);
    conditions.push(`sizeof(struct ${name}) == ${type.size}`);
    expect(compileAssertions(conditions)).toMatchObject({ status: 0, stderr: '' });
  });
}
