/* The displays that the fake dxgi.dll duplicates. Tests change them through fake_display.c. */
#include "fake_com.h"

#define MAX_DISPLAY_COUNT 4
#define MAX_RECT_COUNT 16

/* The changes since the last acquired frame. */
typedef struct {
  BOOL has_cursor_moved;
  UINT dirty_count;
  UINT move_count;
  RECT dirty_rects[MAX_RECT_COUNT];
  DXGI_OUTDUPL_MOVE_RECT move_rects[MAX_RECT_COUNT];
} Changes;

typedef struct {
  UINT adapter_index;
  DXGI_OUTPUT_DESC description;
  /* The unrotated image. */
  UINT width;
  UINT height;
  UINT32 *pixels;
  Changes changes;
} Display;

extern Display displays[MAX_DISPLAY_COUNT];
extern UINT display_count;

/* A desktop switch invalidates every existing duplication. */
extern UINT desktop_switch_count;
extern BOOL is_secure_desktop;

BOOL has_pending_frame(int display_index);

IDXGIOutputDuplication *create_duplication(UINT display_index);
