#include "fake_com.h"

typedef struct {
  COM_OBJECT_MEMBERS;
} ComObject;

static int live_object_count;

int get_live_object_count(void) { return live_object_count; }

void *create_object(const void *vtable, size_t byte_count) {
  ComObject *object = calloc(1, byte_count);
  object->vtable = vtable;
  object->reference_count = 1;
  live_object_count++;
  return object;
}

/* A released object keeps its memory and loses its vtable, so any later call crashes. */
ULONG WINAPI release_object(void *pointer) {
  ComObject *object = pointer;
  if (--object->reference_count == 0) {
    object->vtable = NULL;
    live_object_count--;
  }
  return object->reference_count;
}

HRESULT query_interface(void *object, REFIID supported_id, REFIID requested_id, void **result) {
  if (!IsEqualIID(requested_id, supported_id)) return E_NOINTERFACE;
  ((ComObject *)object)->reference_count++;
  *result = object;
  return S_OK;
}
