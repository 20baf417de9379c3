/* sharp imports ProcessPrng, which Wine 8 lacks. */
#include <windows.h>

#include <ntsecapi.h>

BOOL WINAPI ProcessPrng(BYTE *data, SIZE_T byte_count) { return RtlGenRandom(data, byte_count); }
