/** Help lists every entry. Canvas shows the tip of one that `needsSetup`, once. */
export const WINDOWS_INK_TIPS = [
  { id: 'krita', applicationName: 'Krita', namePattern: /krita/i, needsSetup: true },
  {
    id: 'clipStudio',
    applicationName: 'Clip Studio Paint',
    namePattern: /clip\s*studio/i,
    needsSetup: true,
  },
  { id: 'gimp', applicationName: 'GIMP', namePattern: /gimp|gnu image/i, needsSetup: true },
  { id: 'photoshop', applicationName: 'Photoshop', namePattern: /photoshop/i, needsSetup: false },
] as const;

export type WindowsInkTip = (typeof WINDOWS_INK_TIPS)[number];

/** Returns null for an application that reads pressure on Windows without any setup. */
export function findWindowsInkTip(applicationName: string): WindowsInkTip | null {
  const tip = WINDOWS_INK_TIPS.find(({ namePattern }) => namePattern.test(applicationName));
  return tip?.needsSetup ? tip : null;
}
