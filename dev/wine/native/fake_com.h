/* Shared by the fakes of dxgi.dll and d3d11.dll. A vtable slot that they leave NULL crashes. */
#define COBJMACROS
#include <assert.h>
#include <d3d11.h>
#include <dxgi1_2.h>
#include <stdlib.h>

#define COM_OBJECT_MEMBERS \
  const void *vtable;      \
  ULONG reference_count

typedef struct {
  COM_OBJECT_MEMBERS;
  UINT adapter_index;
} Adapter, Device;

typedef struct {
  COM_OBJECT_MEMBERS;
  UINT width;
  UINT height;
  /* Above `width`, as on a real GPU. */
  UINT pixels_per_row;
  BOOL is_mapped;
  UINT32 pixels[];
} Texture;

/* Returns a zeroed object with one reference. */
void *create_object(const void *vtable, size_t byte_count);
ULONG WINAPI release_object(void *object);
HRESULT query_interface(void *object, REFIID supported_id, REFIID requested_id, void **result);

Texture *create_texture(UINT width, UINT height);
