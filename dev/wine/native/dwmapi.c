/* The window attributes that Wine 8 lacks, with the invisible borders of Windows 10. */
#define _DWMAPI_
#include <dwmapi.h>

#define INVISIBLE_BORDER_PX 7

HRESULT WINAPI DwmGetWindowAttribute(HWND window, DWORD attribute, void *value, DWORD byte_count) {
  if (attribute == DWMWA_CLOAKED && byte_count == sizeof(DWORD)) {
    *(DWORD *)value = HandleToULong(GetPropW(window, L"cloak_flags"));
    return S_OK;
  }
  if (attribute == DWMWA_EXTENDED_FRAME_BOUNDS && byte_count == sizeof(RECT)) {
    RECT *frame = value;
    if (!GetWindowRect(window, frame)) return E_HANDLE;
    frame->left += INVISIBLE_BORDER_PX;
    frame->right -= INVISIBLE_BORDER_PX;
    frame->bottom -= INVISIBLE_BORDER_PX;
    return S_OK;
  }
  return E_INVALIDARG;
}
