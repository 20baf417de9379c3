/* IDXGIOutputDuplication over a fake display. */
#include "fake_display.h"

typedef struct {
  COM_OBJECT_MEMBERS;
  UINT display_index;
  UINT desktop_switch_count;
  UINT frame_count;
  BOOL is_frame_acquired;
  Changes frame_changes;
} Duplication;

static Texture *copy_display(const Display *display) {
  Texture *texture = create_texture(display->width, display->height);
  for (UINT row = 0; row < display->height; row++) {
    memcpy(&texture->pixels[row * texture->pixels_per_row], &display->pixels[row * display->width],
           display->width * sizeof(UINT32));
  }
  return texture;
}

/* The first frame is available at once, and its metadata does not cover the whole display. */
static HRESULT WINAPI acquire_frame(IDXGIOutputDuplication *self, UINT timeout_ms,
                                    DXGI_OUTDUPL_FRAME_INFO *info, IDXGIResource **resource) {
  Duplication *duplication = (Duplication *)self;
  assert(!duplication->is_frame_acquired && timeout_ms == 0);
  if (duplication->desktop_switch_count != desktop_switch_count) return DXGI_ERROR_ACCESS_LOST;
  BOOL is_first_frame = duplication->frame_count == 0;
  if (!is_first_frame && !has_pending_frame(duplication->display_index)) {
    return DXGI_ERROR_WAIT_TIMEOUT;
  }

  Display *display = &displays[duplication->display_index];
  Changes changes = display->changes;
  display->changes = (Changes){0};
  duplication->frame_changes = changes;
  duplication->frame_count++;
  duplication->is_frame_acquired = TRUE;

  UINT metadata_byte_count =
      changes.dirty_count * sizeof(RECT) + changes.move_count * sizeof(DXGI_OUTDUPL_MOVE_RECT);
  BOOL has_new_image = is_first_frame || metadata_byte_count > 0;
  *info = (DXGI_OUTDUPL_FRAME_INFO){
      .LastPresentTime.QuadPart = has_new_image ? duplication->frame_count : 0,
      .LastMouseUpdateTime.QuadPart = changes.has_cursor_moved ? duplication->frame_count : 0,
      .AccumulatedFrames = has_new_image ? 1 : 0,
      .TotalMetadataBufferSize = metadata_byte_count,
  };
  *resource = (IDXGIResource *)copy_display(display);
  return S_OK;
}

static HRESULT copy_metadata(void *buffer, UINT capacity, const void *metadata, UINT byte_count) {
  if (capacity < byte_count) return DXGI_ERROR_MORE_DATA;
  memcpy(buffer, metadata, byte_count);
  return S_OK;
}

static const Changes *get_frame_changes(IDXGIOutputDuplication *self) {
  Duplication *duplication = (Duplication *)self;
  assert(duplication->is_frame_acquired);
  return &duplication->frame_changes;
}

static HRESULT WINAPI get_dirty_rects(IDXGIOutputDuplication *self, UINT capacity, RECT *buffer,
                                      UINT *byte_count) {
  const Changes *changes = get_frame_changes(self);
  *byte_count = changes->dirty_count * sizeof *buffer;
  return copy_metadata(buffer, capacity, changes->dirty_rects, *byte_count);
}

static HRESULT WINAPI get_move_rects(IDXGIOutputDuplication *self, UINT capacity,
                                     DXGI_OUTDUPL_MOVE_RECT *buffer, UINT *byte_count) {
  const Changes *changes = get_frame_changes(self);
  *byte_count = changes->move_count * sizeof *buffer;
  return copy_metadata(buffer, capacity, changes->move_rects, *byte_count);
}

static HRESULT WINAPI release_frame(IDXGIOutputDuplication *self) {
  Duplication *duplication = (Duplication *)self;
  assert(duplication->is_frame_acquired);
  duplication->is_frame_acquired = FALSE;
  return S_OK;
}

static const IDXGIOutputDuplicationVtbl DUPLICATION_VTABLE = {
    .Release = (void *)release_object,
    .AcquireNextFrame = acquire_frame,
    .GetFrameDirtyRects = get_dirty_rects,
    .GetFrameMoveRects = get_move_rects,
    .ReleaseFrame = release_frame,
};

IDXGIOutputDuplication *create_duplication(UINT display_index) {
  Duplication *duplication = create_object(&DUPLICATION_VTABLE, sizeof(Duplication));
  duplication->display_index = display_index;
  duplication->desktop_switch_count = desktop_switch_count;
  return (IDXGIOutputDuplication *)duplication;
}
