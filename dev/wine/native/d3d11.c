/* The part of Direct3D 11 that reads a texture back, in system memory. */
#include "fake_com.h"

#define ROW_PADDING_PX 24

static HRESULT WINAPI query_texture(ID3D11Texture2D *self, REFIID id, void **result) {
  return query_interface(self, &IID_ID3D11Texture2D, id, result);
}

static const ID3D11Texture2DVtbl TEXTURE_VTABLE = {
    .QueryInterface = query_texture,
    .Release = (void *)release_object,
};

Texture *create_texture(UINT width, UINT height) {
  UINT pixels_per_row = width + ROW_PADDING_PX;
  Texture *texture =
      create_object(&TEXTURE_VTABLE, sizeof(Texture) + pixels_per_row * height * sizeof(UINT32));
  texture->width = width;
  texture->height = height;
  texture->pixels_per_row = pixels_per_row;
  return texture;
}

static HRESULT WINAPI create_staging_texture(ID3D11Device *self, const D3D11_TEXTURE2D_DESC *actual,
                                             const D3D11_SUBRESOURCE_DATA *initial_data,
                                             ID3D11Texture2D **result) {
  D3D11_TEXTURE2D_DESC expected = {
      .Width = actual->Width,
      .Height = actual->Height,
      .MipLevels = 1,
      .ArraySize = 1,
      .Format = DXGI_FORMAT_B8G8R8A8_UNORM,
      .SampleDesc = {.Count = 1},
      .Usage = D3D11_USAGE_STAGING,
      .CPUAccessFlags = D3D11_CPU_ACCESS_READ,
  };
  if (initial_data || memcmp(actual, &expected, sizeof expected) != 0) return E_INVALIDARG;
  *result = (ID3D11Texture2D *)create_texture(actual->Width, actual->Height);
  return S_OK;
}

static void WINAPI copy_region(ID3D11DeviceContext *self, ID3D11Resource *target_resource,
                               UINT target_subresource, UINT x, UINT y, UINT z,
                               ID3D11Resource *source_resource, UINT source_subresource,
                               const D3D11_BOX *box) {
  Texture *target = (Texture *)target_resource;
  Texture *source = (Texture *)source_resource;
  assert(source->reference_count > 0 && !target->is_mapped);
  assert(target_subresource == 0 && source_subresource == 0);
  assert(z == 0 && box->front == 0 && box->back == 1);
  assert(target->width == source->width && target->height == source->height);
  assert(box->right <= source->width && box->bottom <= source->height);
  for (UINT row = 0; row < box->bottom - box->top; row++) {
    memcpy(&target->pixels[(y + row) * target->pixels_per_row + x],
           &source->pixels[(box->top + row) * source->pixels_per_row + box->left],
           (box->right - box->left) * sizeof(UINT32));
  }
}

static HRESULT WINAPI map_texture(ID3D11DeviceContext *self, ID3D11Resource *resource,
                                  UINT subresource, D3D11_MAP type, UINT flags,
                                  D3D11_MAPPED_SUBRESOURCE *result) {
  Texture *texture = (Texture *)resource;
  assert(!texture->is_mapped && subresource == 0 && type == D3D11_MAP_READ && flags == 0);
  texture->is_mapped = TRUE;
  result->pData = texture->pixels;
  result->RowPitch = texture->pixels_per_row * sizeof(UINT32);
  result->DepthPitch = result->RowPitch * texture->height;
  return S_OK;
}

static void WINAPI unmap_texture(ID3D11DeviceContext *self, ID3D11Resource *resource,
                                 UINT subresource) {
  Texture *texture = (Texture *)resource;
  assert(texture->is_mapped && subresource == 0);
  texture->is_mapped = FALSE;
}

static const ID3D11DeviceVtbl DEVICE_VTABLE = {
    .Release = (void *)release_object,
    .CreateTexture2D = create_staging_texture,
};

static const ID3D11DeviceContextVtbl CONTEXT_VTABLE = {
    .Release = (void *)release_object,
    .CopySubresourceRegion = copy_region,
    .Map = map_texture,
    .Unmap = unmap_texture,
};

HRESULT WINAPI D3D11CreateDevice(IDXGIAdapter *adapter, D3D_DRIVER_TYPE driver_type,
                                 HMODULE software, UINT flags, const D3D_FEATURE_LEVEL *levels,
                                 UINT level_count, UINT sdk_version, ID3D11Device **result,
                                 D3D_FEATURE_LEVEL *level, ID3D11DeviceContext **context) {
  assert(adapter && driver_type == D3D_DRIVER_TYPE_UNKNOWN && sdk_version == D3D11_SDK_VERSION);
  assert(!software && flags == 0 && !levels && level_count == 0 && !level);
  Device *device = create_object(&DEVICE_VTABLE, sizeof(Device));
  device->adapter_index = ((Adapter *)adapter)->adapter_index;
  *result = (ID3D11Device *)device;
  *context = create_object(&CONTEXT_VTABLE, sizeof(Device));
  return S_OK;
}
