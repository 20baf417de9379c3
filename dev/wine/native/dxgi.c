/* The DXGI factory, adapters and outputs that lead to a duplication, which Wine does not offer. */
#include "fake_display.h"

#define ADAPTER_COUNT 2

typedef struct {
  COM_OBJECT_MEMBERS;
  UINT display_count;
} Factory;

typedef struct {
  COM_OBJECT_MEMBERS;
  UINT display_index;
} Output;

static HRESULT WINAPI query_output(IDXGIOutput1 *self, REFIID id, void **result) {
  return query_interface(self, &IID_IDXGIOutput1, id, result);
}

static HRESULT WINAPI describe_output(IDXGIOutput1 *self, DXGI_OUTPUT_DESC *result) {
  *result = displays[((Output *)self)->display_index].description;
  return S_OK;
}

static HRESULT WINAPI duplicate_output(IDXGIOutput1 *self, IUnknown *device,
                                       IDXGIOutputDuplication **result) {
  UINT display_index = ((Output *)self)->display_index;
  assert(((Device *)device)->adapter_index == displays[display_index].adapter_index);
  if (is_secure_desktop) return E_ACCESSDENIED;
  *result = create_duplication(display_index);
  return S_OK;
}

static const IDXGIOutput1Vtbl OUTPUT_VTABLE = {
    .QueryInterface = query_output,
    .Release = (void *)release_object,
    .GetDesc = describe_output,
    .DuplicateOutput = duplicate_output,
};

static HRESULT WINAPI get_output(IDXGIAdapter1 *self, UINT output_index, IDXGIOutput **result) {
  UINT output_count = 0;
  for (UINT display_index = 0; display_index < display_count; display_index++) {
    if (displays[display_index].adapter_index != ((Adapter *)self)->adapter_index) continue;
    if (output_count++ != output_index) continue;
    Output *output = create_object(&OUTPUT_VTABLE, sizeof(Output));
    output->display_index = display_index;
    *result = (IDXGIOutput *)output;
    return S_OK;
  }
  return DXGI_ERROR_NOT_FOUND;
}

static const IDXGIAdapter1Vtbl ADAPTER_VTABLE = {
    .Release = (void *)release_object,
    .EnumOutputs = get_output,
};

static HRESULT WINAPI get_adapter(IDXGIFactory1 *self, UINT index, IDXGIAdapter1 **result) {
  if (index >= ADAPTER_COUNT) return DXGI_ERROR_NOT_FOUND;
  Adapter *adapter = create_object(&ADAPTER_VTABLE, sizeof(Adapter));
  adapter->adapter_index = index;
  *result = (IDXGIAdapter1 *)adapter;
  return S_OK;
}

static BOOL WINAPI is_factory_current(IDXGIFactory1 *self) {
  return ((Factory *)self)->display_count == display_count;
}

static const IDXGIFactory1Vtbl FACTORY_VTABLE = {
    .Release = (void *)release_object,
    .EnumAdapters1 = get_adapter,
    .IsCurrent = is_factory_current,
};

HRESULT WINAPI CreateDXGIFactory1(REFIID id, void **result) {
  if (!IsEqualIID(id, &IID_IDXGIFactory1)) return E_NOINTERFACE;
  Factory *factory = create_object(&FACTORY_VTABLE, sizeof(Factory));
  factory->display_count = display_count;
  *result = factory;
  return S_OK;
}
