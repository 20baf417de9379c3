/*
 * The synthetic pointer functions of user32.dll, which Wine lacks. They check their arguments as
 * the documentation describes, and print each call that they accept as a line of JSON.
 */
#define _USER32_
#include <stdio.h>
#include <stdlib.h>
#include <windows.h>

typedef struct {
  POINTER_INPUT_TYPE type;
  ULONG max_count;
  BOOL is_ready;
} Device;

typedef struct {
  UINT32 bit;
  const char *name;
} Flag;

static const Flag POINTER_FLAG_NAMES[] = {
    {POINTER_FLAG_INRANGE, "INRANGE"}, {POINTER_FLAG_INCONTACT, "INCONTACT"},
    {POINTER_FLAG_DOWN, "DOWN"},       {POINTER_FLAG_UPDATE, "UPDATE"},
    {POINTER_FLAG_UP, "UP"},           {~0u, "UNKNOWN"}};

static const Flag PEN_FLAG_NAMES[] = {{PEN_FLAG_BARREL, "BARREL"},
                                      {PEN_FLAG_INVERTED, "INVERTED"},
                                      {PEN_FLAG_ERASER, "ERASER"},
                                      {~0u, "UNKNOWN"}};

static const Flag PEN_MASK_NAMES[] = {{PEN_MASK_PRESSURE, "PRESSURE"},
                                      {PEN_MASK_TILT_X, "TILT_X"},
                                      {PEN_MASK_TILT_Y, "TILT_Y"},
                                      {~0u, "UNKNOWN"}};

static const char *get_type_name(POINTER_INPUT_TYPE type) {
  return type == PT_PEN ? "pen" : "touch";
}

static void print_flags(const char *key, UINT32 bits, const Flag *flag) {
  printf(",\"%s\":\"", key);
  for (; bits; flag++) {
    if (!(bits & flag->bit)) continue;
    bits &= ~flag->bit;
    printf("%s%s", flag->name, bits ? " " : "");
  }
  printf("\"");
}

static void print_pointer(const POINTER_TYPE_INFO *pointer) {
  const POINTER_PEN_INFO *pen = &pointer->penInfo;
  const POINTER_INFO *info = &pen->pointerInfo;
  printf("{\"event\":\"%s\",\"id\":%u,\"x\":%ld,\"y\":%ld", get_type_name(pointer->type),
         info->pointerId, info->ptPixelLocation.x, info->ptPixelLocation.y);
  print_flags("flags", info->pointerFlags, POINTER_FLAG_NAMES);
  if (pointer->type == PT_PEN) {
    print_flags("penFlags", pen->penFlags, PEN_FLAG_NAMES);
    print_flags("penMask", pen->penMask, PEN_MASK_NAMES);
    printf(",\"pressure\":%u,\"tiltX\":%d,\"tiltY\":%d", pen->pressure, pen->tiltX, pen->tiltY);
  }
  printf("}\n");
  fflush(stdout);
}

/* The members that are not printed must be 0. */
static BOOL is_valid_pointer(const Device *device, const POINTER_TYPE_INFO *pointer) {
  const POINTER_INFO *info = &pointer->penInfo.pointerInfo;
  POINTER_INFO expected;
  ZeroMemory(&expected, sizeof expected);
  expected.pointerType = device->type;
  expected.pointerId = info->pointerId;
  expected.pointerFlags = info->pointerFlags;
  expected.ptPixelLocation = info->ptPixelLocation;
  return pointer->type == device->type && info->pointerId < device->max_count &&
         memcmp(info, &expected, sizeof expected) == 0 &&
         (device->type == PT_PEN ? pointer->penInfo.rotation : pointer->touchInfo.touchMask) == 0;
}

static BOOL fail_call(DWORD error_code) {
  SetLastError(error_code);
  return FALSE;
}

HSYNTHETICPOINTERDEVICE WINAPI CreateSyntheticPointerDevice(POINTER_INPUT_TYPE type,
                                                            ULONG max_count,
                                                            POINTER_FEEDBACK_MODE mode) {
  ULONG count_limit = type == PT_PEN ? 1 : type == PT_TOUCH ? MAX_TOUCH_COUNT : 0;
  if (max_count == 0 || max_count > count_limit || mode < POINTER_FEEDBACK_DEFAULT ||
      mode > POINTER_FEEDBACK_NONE) {
    SetLastError(ERROR_INVALID_PARAMETER);
    return NULL;
  }
  Device *device = malloc(sizeof *device);
  *device = (Device){type, max_count, FALSE};
  return (HSYNTHETICPOINTERDEVICE)device;
}

/* Refuses the first attempt of every frame, as Windows does within 0.1 ms of the previous one. */
BOOL WINAPI InjectSyntheticPointerInput(HSYNTHETICPOINTERDEVICE handle,
                                        const POINTER_TYPE_INFO *pointers, UINT32 count) {
  Device *device = (Device *)handle;
  BOOL was_ready = device->is_ready;
  device->is_ready = !was_ready;
  if (!was_ready) return fail_call(ERROR_NOT_READY);
  if (count == 0 || count > device->max_count) return fail_call(ERROR_INVALID_PARAMETER);
  for (UINT32 index = 0; index < count; index++) {
    if (!is_valid_pointer(device, &pointers[index])) return fail_call(ERROR_INVALID_PARAMETER);
  }
  for (UINT32 index = 0; index < count; index++) print_pointer(&pointers[index]);
  return TRUE;
}

void WINAPI DestroySyntheticPointerDevice(HSYNTHETICPOINTERDEVICE handle) {
  printf("{\"event\":\"destroy\",\"type\":\"%s\"}\n", get_type_name(((Device *)handle)->type));
  fflush(stdout);
  free(handle);
}
