/** Converts a window class such as "org.kde.okular" or "Gimp-2.10" to "Okular" or "Gimp". */
export function formatApplicationName(windowClass: string): string {
  return windowClass
    .replace(/-[\d.]+$/, '')
    .replace(/\.exe$/i, '')
    .replace(/^.*\./, '')
    .replace(/[-_]/g, ' ')
    .replace(/(^| )\p{Ll}/gu, (initial) => initial.toUpperCase());
}
