import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const COMPILER_OPTIONS = [
  '-Wall',
  '-Werror',
  '-DWIN32_LEAN_AND_MEAN',
  '-D_WIN32_WINNT=_WIN32_WINNT_WIN10',
  '-DNTDDI_VERSION=NTDDI_WIN10_RS5',
];

/** Compiles the test DLLs and programs against the Windows headers of mingw-w64. */
export async function compileNativeCode(outputDirectory: string): Promise<void> {
  const resourcePath = path.join(outputDirectory, 'test_window.o');
  await runMingwTool('windres', ['test_window.rc', resourcePath]);
  const argumentsByOutput = {
    'bcryptprimitives.dll': ['-shared', 'bcryptprimitives.c'],
    'd3d11.dll': ['-shared', 'd3d11.def'],
    'dwmapi.dll': ['-shared', 'dwmapi.c'],
    'dxgi.dll': [
      '-shared',
      'd3d11.c',
      'dxgi.c',
      'fake_com.c',
      'fake_display.c',
      'output_duplication.c',
      '-ldxguid',
    ],
    'synthetic_pointer.dll': ['-shared', 'synthetic_pointer.c'],
    'run_unelevated.exe': ['-municode', 'run_unelevated.c', '-lshlwapi'],
    'test_window.exe': ['-municode', 'test_window.c', resourcePath, '-lgdi32'],
    'unversioned_window.exe': ['-municode', 'test_window.c', '-lgdi32'],
  };
  await Promise.all(
    Object.entries(argumentsByOutput).map(([fileName, args]) =>
      runMingwTool('gcc', [
        ...COMPILER_OPTIONS,
        '-o',
        path.join(outputDirectory, fileName),
        ...args,
      ]),
    ),
  );
}

async function runMingwTool(toolName: string, args: string[]): Promise<void> {
  await promisify(execFile)(`x86_64-w64-mingw32-${toolName}`, args, {
    cwd: path.join(__dirname, 'native'),
  });
}
