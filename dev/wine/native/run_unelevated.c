/*
 * Usage: run_unelevated.exe <command line>
 *
 * Wine elevates every process. This runs one with the limited token that it has on Windows.
 */
#include <windows.h>

#include <shlwapi.h>

int wmain(void) {
  HANDLE token;
  TOKEN_LINKED_TOKEN limited;
  DWORD byte_count;
  STARTUPINFOW startup = {
      .cb = sizeof startup,
      .dwFlags = STARTF_USESTDHANDLES,
      .hStdInput = GetStdHandle(STD_INPUT_HANDLE),
      .hStdOutput = GetStdHandle(STD_OUTPUT_HANDLE),
      .hStdError = GetStdHandle(STD_ERROR_HANDLE),
  };
  PROCESS_INFORMATION child;
  if (!OpenProcessToken(GetCurrentProcess(), TOKEN_QUERY, &token) ||
      !GetTokenInformation(token, TokenLinkedToken, &limited, sizeof limited, &byte_count) ||
      !CreateProcessAsUserW(limited.LinkedToken, NULL, PathGetArgsW(GetCommandLineW()), NULL, NULL,
                            TRUE, 0, NULL, NULL, &startup, &child)) {
    return GetLastError();
  }

  /* The job ends the child when this process is killed. */
  HANDLE job = CreateJobObjectW(NULL, NULL);
  JOBOBJECT_EXTENDED_LIMIT_INFORMATION limits = {0};
  limits.BasicLimitInformation.LimitFlags = JOB_OBJECT_LIMIT_KILL_ON_JOB_CLOSE;
  SetInformationJobObject(job, JobObjectExtendedLimitInformation, &limits, sizeof limits);
  AssignProcessToJobObject(job, child.hProcess);

  DWORD exit_code;
  WaitForSingleObject(child.hProcess, INFINITE);
  GetExitCodeProcess(child.hProcess, &exit_code);
  return exit_code;
}
