/*
 * Usage: test_window.exe <title> <kind> <x> <y> <width> <height>
 * TestWindowOptions in ../TestWindow.ts lists the kinds.
 *
 * A borderless window that prints its key messages as lines of JSON. It is orange, and blue after
 * the first key. F2 moves it by MOVE_DISTANCE_PX to the right and down.
 */
#include <ctype.h>
#include <dwmapi.h>
#include <stdio.h>
#include <stdlib.h>
#include <windows.h>

#define MOVE_DISTANCE_PX 100

static COLORREF color = RGB(0xff, 0x80, 0x10);

#define KEY(name) [VK_##name] = #name

static const char *KEY_NAMES[256] = {
    KEY(CONTROL), KEY(MENU), KEY(SHIFT), KEY(LWIN), KEY(SPACE), KEY(TAB), KEY(RETURN), KEY(ESCAPE),
    KEY(BACK), KEY(DELETE), KEY(LEFT), KEY(UP), KEY(DOWN), KEY(RIGHT), KEY(INSERT), KEY(HOME),
    KEY(END), KEY(PRIOR), KEY(NEXT), KEY(F1), KEY(F2), KEY(F3), KEY(F4), KEY(F5), KEY(F6), KEY(F7),
    KEY(F8), KEY(F9), KEY(F10), KEY(F11), KEY(F12), KEY(NUMPAD0), KEY(NUMPAD1), KEY(NUMPAD2),
    KEY(NUMPAD3), KEY(NUMPAD4), KEY(NUMPAD5), KEY(NUMPAD6), KEY(NUMPAD7), KEY(NUMPAD8),
    KEY(NUMPAD9), KEY(ADD), KEY(SUBTRACT), KEY(MULTIPLY), KEY(DIVIDE), KEY(DECIMAL), KEY(OEM_4),
};

static void print_key(const char *action, BYTE virtual_key, LPARAM details) {
  printf("{\"event\":\"key\",\"action\":\"%s\",\"name\":\"", action);
  if (KEY_NAMES[virtual_key]) {
    printf("%s", KEY_NAMES[virtual_key]);
  } else {
    printf(isupper(virtual_key) || isdigit(virtual_key) ? "%c" : "0x%02x", virtual_key);
  }
  UINT prefix = HIWORD(details) & KF_EXTENDED ? 0xe000 : 0;
  printf("\",\"scanCode\":%u}\n", prefix | LOBYTE(HIWORD(details)));
}

static void move_window(HWND window) {
  RECT rect;
  GetWindowRect(window, &rect);
  SetWindowPos(window, NULL, rect.left + MOVE_DISTANCE_PX, rect.top + MOVE_DISTANCE_PX, 0, 0,
               SWP_NOSIZE | SWP_NOZORDER);
}

static void paint_window(HWND window) {
  PAINTSTRUCT paint;
  HDC context = BeginPaint(window, &paint);
  SetDCBrushColor(context, color);
  FillRect(context, &paint.rcPaint, GetStockObject(DC_BRUSH));
  EndPaint(window, &paint);
}

static LRESULT CALLBACK handle_message(HWND window, UINT message, WPARAM wparam, LPARAM lparam) {
  switch (message) {
    case WM_KEYDOWN:
    case WM_SYSKEYDOWN:
      print_key("down", wparam, lparam);
      if (wparam == VK_F2) move_window(window);
      color = RGB(0x10, 0x40, 0xff);
      InvalidateRect(window, NULL, FALSE);
      return 0;
    case WM_KEYUP:
    case WM_SYSKEYUP:
      print_key("up", wparam, lparam);
      return 0;
    case WM_CHAR:
      printf("{\"event\":\"character\",\"codeUnit\":%u}\n", (UINT)wparam);
      return 0;
    case WM_PAINT:
      paint_window(window);
      return 0;
    default:
      return DefWindowProcW(window, message, wparam, lparam);
  }
}

static DWORD get_cloak_flags(const wchar_t *kind) {
  if (wcscmp(kind, L"otherDesktop") == 0 || wcscmp(kind, L"closedUwp") == 0) {
    return DWM_CLOAKED_SHELL;
  }
  return wcscmp(kind, L"cloaked") == 0 ? DWM_CLOAKED_APP : 0;
}

int wmain(int argument_count, wchar_t **arguments) {
  const wchar_t *kind = arguments[2];
  const wchar_t *class_name =
      wcscmp(kind, L"closedUwp") == 0 ? L"ApplicationFrameWindow" : L"TestWindow";
  SetThreadDpiAwarenessContext(DPI_AWARENESS_CONTEXT_PER_MONITOR_AWARE);
  RegisterClassW(&(WNDCLASSW){.lpfnWndProc = handle_message, .lpszClassName = class_name});
  HWND window = CreateWindowExW(wcscmp(kind, L"tool") == 0 ? WS_EX_TOOLWINDOW : 0, class_name,
                                arguments[1], WS_POPUP | WS_SYSMENU | WS_MINIMIZEBOX,
                                _wtoi(arguments[3]), _wtoi(arguments[4]), _wtoi(arguments[5]),
                                _wtoi(arguments[6]), NULL, NULL, NULL, NULL);
  /* dwmapi.c reads this property. */
  SetPropW(window, L"cloak_flags", ULongToHandle(get_cloak_flags(kind)));
  if (wcscmp(kind, L"hidden") != 0) {
    ShowWindow(window, wcscmp(kind, L"minimized") == 0 ? SW_SHOWMINIMIZED : SW_SHOW);
    SetForegroundWindow(window);
  }
  printf("{\"event\":\"open\",\"id\":\"%lu\"}\n", HandleToULong(window));
  fflush(stdout);

  MSG message;
  while (GetMessageW(&message, NULL, 0, 0) > 0) {
    TranslateMessage(&message);
    DispatchMessageW(&message);
    fflush(stdout);
  }
  return 0;
}
