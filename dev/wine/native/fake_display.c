#include "fake_display.h"

Display displays[MAX_DISPLAY_COUNT];
UINT display_count;
UINT desktop_switch_count;
BOOL is_secure_desktop;

static const DXGI_MODE_ROTATION ROTATIONS[] = {
    DXGI_MODE_ROTATION_IDENTITY, DXGI_MODE_ROTATION_ROTATE90, DXGI_MODE_ROTATION_ROTATE180,
    DXGI_MODE_ROTATION_ROTATE270};

void add_display(int adapter_index, int x, int y, int width, int height, int rotation_degrees) {
  assert(display_count < MAX_DISPLAY_COUNT);
  BOOL is_transposed = rotation_degrees % 180 != 0;
  displays[display_count++] = (Display){
      .adapter_index = adapter_index,
      .description = {.DesktopCoordinates = {x, y, x + width, y + height},
                      .AttachedToDesktop = TRUE,
                      .Rotation = ROTATIONS[rotation_degrees / 90]},
      .width = is_transposed ? height : width,
      .height = is_transposed ? width : height,
      .pixels = calloc(width * height, sizeof(UINT32)),
  };
}

/* `color` is 0xRRGGBB. */
void fill_rect(int display_index, int x, int y, int width, int height, int color) {
  Display *display = &displays[display_index];
  for (int row = y; row < y + height; row++) {
    for (int column = x; column < x + width; column++) {
      display->pixels[row * display->width + column] = color;
    }
  }
  Changes *changes = &display->changes;
  assert(changes->dirty_count < MAX_RECT_COUNT);
  changes->dirty_rects[changes->dirty_count++] = (RECT){x, y, x + width, y + height};
}

/* The source and the destination must not overlap. */
void move_rect(int display_index, int source_x, int source_y, int x, int y, int width, int height) {
  Display *display = &displays[display_index];
  for (int row = 0; row < height; row++) {
    memcpy(&display->pixels[(y + row) * display->width + x],
           &display->pixels[(source_y + row) * display->width + source_x], width * sizeof(UINT32));
  }
  Changes *changes = &display->changes;
  assert(changes->move_count < MAX_RECT_COUNT);
  changes->move_rects[changes->move_count++] =
      (DXGI_OUTDUPL_MOVE_RECT){{source_x, source_y}, {x, y, x + width, y + height}};
}

void move_cursor(int display_index) { displays[display_index].changes.has_cursor_moved = TRUE; }

BOOL has_pending_frame(int display_index) {
  const Changes *changes = &displays[display_index].changes;
  return changes->has_cursor_moved || changes->dirty_count > 0 || changes->move_count > 0;
}

void enter_secure_desktop(void) {
  desktop_switch_count++;
  is_secure_desktop = TRUE;
}

void leave_secure_desktop(void) { is_secure_desktop = FALSE; }
