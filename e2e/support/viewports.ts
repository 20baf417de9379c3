export const VIEWPORTS = {
  phone: { width: 360, height: 740 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1280, height: 800 },
};
